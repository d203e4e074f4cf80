import { isAtLeast, type ServerProfile } from "@/library/server-profile";
import { API_VERSION, isLoginRefusal, isMissingRole } from "@/library/sierra/assumptions";
import { lacksRole, readRelease, readRights, toProfile } from "@/library/sierra/profile";
import { openSession } from "@/library/sierra/session";
import { requestToken, type SierraToken } from "@/library/sierra/token";
import { jsonBody, send } from "@/library/sierra/transport";
import { problemOf, ProblemError } from "@/problems/problem";

const OLDEST_RELEASE = "5.0";
const LOGIN_ROLE = "Users_Write";

interface SierraSignIn {
  /** As `parseAddress` gives it. */
  baseUrl: string;
  staffLogin: string;
  password: string;
  key: string;
  secret: string;
}

export async function signInToSierra(
  signIn: SierraSignIn,
): Promise<{ profile: ServerProfile; token: SierraToken }> {
  const { baseUrl, staffLogin, password, key, secret } = signIn;
  // No secret is sent before the address has shown itself to be Sierra.
  const version = await readRelease(baseUrl).catch((error: unknown) => {
    const isCertificate = problemOf(error).values.cause === "certificate";
    throw isCertificate ? new ProblemError("certificateRefused") : error;
  });
  if (version !== "" && !isAtLeast(version, OLDEST_RELEASE)) {
    throw new ProblemError("versionUnsupported", { version, needed: OLDEST_RELEASE });
  }

  const granted = await requestToken({ baseUrl, key, secret });
  if (!granted) throw new ProblemError("wrongKey");
  let token = granted;
  const session = openSession({
    baseUrl,
    staffLogin,
    key,
    secret,
    token,
    onToken: (renewed) => (token = renewed),
    onSignedOut: () => undefined,
    isOnline: () => true,
  });
  const rights = await readRights(session).catch((error: unknown) => {
    throw problemOf(error).code === "signedOut" ? new ProblemError("wrongKey") : error;
  });
  if (lacksRole(rights, LOGIN_ROLE)) throw new ProblemError("keyLacksRole", { role: LOGIN_ROLE });

  // Outside the session and sent once: a 401 here is about the password, and each try may count
  // towards locking the account.
  const reply = await send({
    url: `${baseUrl}/${API_VERSION}/users/validate`,
    method: "POST",
    authorization: `Bearer ${token.value}`,
    body: jsonBody({ username: staffLogin, password }),
    isRead: false,
  }).catch(() => {
    throw new ProblemError("unreachable");
  });
  if (reply.status === 204) return { profile: toProfile(version, rights), token };
  if (rights === null && isMissingRole(reply)) {
    throw new ProblemError("keyLacksRole", { role: LOGIN_ROLE });
  }
  throw new ProblemError(isLoginRefusal(reply) ? "wrongLogin" : "unreachable");
}
