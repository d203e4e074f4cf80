import type { LibraryApi } from "@/library/library-api";
import { createSierraLibrary, type SierraAccess } from "@/library/sierra/sierra-library";
import type { Simulator } from "./simulator";
import { CREDENTIALS } from "./state";

/** The app's own Sierra client, pointed at a simulator and holding no token yet. */
export function clientFor(simulator: Simulator, access: Partial<SierraAccess> = {}): LibraryApi {
  const { baseUrl, settings } = simulator;
  return createSierraLibrary(
    {
      baseUrl,
      staffLogin: CREDENTIALS.staffLogin,
      key: CREDENTIALS.key,
      secret: settings.secret,
      token: null,
      onToken: () => undefined,
      onSignedOut: () => undefined,
      isOnline: () => true,
      ...access,
    },
    settings.version,
  );
}
