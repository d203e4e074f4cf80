import { saveCredentials, storagePrefix } from "@/connection/connection";
import type { Credentials, Server } from "@/connection/connection";
import { openDemoLibrary } from "@/library/demo/demo-library";
import type { LibraryApi } from "@/library/library-api";
import { createSierraLibrary } from "@/library/sierra/sierra-library";
import { usePreferences } from "@/preferences/preferences";
import { deviceStorage } from "@/storage/device-storage";
import { isOnline } from "@/sync/network";

export function demoLibrary(): Promise<LibraryApi> {
  return openDemoLibrary({
    storage: deviceStorage,
    storageKey: `${storagePrefix(null)}library`,
    conditions() {
      const chosen = usePreferences.getState();
      return {
        reachable: isOnline() && !chosen.demoOffline,
        version: chosen.demoVersion,
        reviewFilesFull: chosen.demoReviewFilesFull,
        mailFails: chosen.demoMailFails,
      };
    },
  });
}

/** Once `ended` fires, the library sends nothing more and stores no token. */
export function serverLibrary(
  { baseUrl, staffLogin, profile }: Server,
  credentials: Credentials,
  { ended, onSignedOut }: { ended: AbortSignal; onSignedOut: () => void },
): LibraryApi {
  const { key, secret, token } = credentials;
  return createSierraLibrary(
    {
      baseUrl,
      staffLogin,
      key,
      secret,
      token,
      isOnline: () => isOnline() && !ended.aborted,
      onToken(renewed) {
        // A token that cannot be stored is asked for again at the next start.
        if (!ended.aborted) saveCredentials({ ...credentials, token: renewed }).catch(() => {});
      },
      onSignedOut() {
        if (!ended.aborted) onSignedOut();
      },
    },
    profile.version,
  );
}
