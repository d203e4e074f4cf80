import { z } from "zod";
import { versionBarriers, type ServerProfile } from "@/library/server-profile";
import {
  API_VERSION,
  FEATURE_ROLES,
  isRateLimit,
  isSierrasChallenge,
  releaseIn,
  ROLE_PERMISSIONS,
  type Role,
} from "@/library/sierra/assumptions";
import { outage, verified } from "@/library/sierra/replies";
import type { Session } from "@/library/sierra/session";
import { listOf, optional, textSchema } from "@/library/sierra/shapes";
import { isGatewayError, send, type Reply } from "@/library/sierra/transport";
import { ProblemError } from "@/problems/problem";

const CHECK_OUT_SINCE = "5.2";

const aboutSchema = z.object({ sierraVersion: textSchema });

const tokenInfoSchema = z.object({
  roles: z.array(z.object({ name: optional(textSchema), permissions: listOf(textSchema) })),
});

/** The names of a key's roles and permissions. Null when the server will not tell them. */
export type Rights = ReadonlySet<string | undefined> | null;

/** A browser hides where a redirect leads. */
function whyNotSierra(url: string, reply: Reply): ProblemError {
  const { status, headers } = reply;
  if (status === 0) return new ProblemError("redirectedUnseen");
  if (status >= 500 || isRateLimit(reply)) return outage(reply);
  const location = status >= 300 && status < 400 ? headers.get("Location") : null;
  const host = /^(?:https?:)?\/\/([\w.:-]+)(?:[/?#]|$)/i.exec(location ?? "")?.[1]?.toLowerCase();
  const isElsewhere = host !== undefined && host !== new URL(url).host;
  return isElsewhere
    ? new ProblemError("redirected", { host })
    : new ProblemError("notLibrarySystem");
}

/** Empty for a Sierra that names no release. Sends no secret, and throws for anything but Sierra. */
export async function readRelease(baseUrl: string, timeoutMs?: number): Promise<string> {
  function ask(path: string): Promise<Reply> {
    return send({ url: `${baseUrl}/${path}`, method: "GET", isRead: true, timeoutMs });
  }
  const about = await ask("about");
  if (isGatewayError(about.status) || isRateLimit(about)) throw outage(about);
  const release = releaseIn(aboutSchema.safeParse(about.json).data?.sierraVersion ?? "");
  if (release) return release;
  const api = await ask(`${API_VERSION}/info/token`);
  if (isSierrasChallenge(api)) return "";
  throw whyNotSierra(baseUrl, about.status >= 300 && about.status < 400 ? about : api);
}

export async function readRights(session: Session): Promise<Rights> {
  const reply = await session.probe({ path: "info/token" });
  if ([401, 403, 404].includes(reply.status)) return null;
  const roles = tokenInfoSchema.safeParse(verified(reply, true).json).data?.roles;
  return roles ? new Set(roles.flatMap(({ name, permissions }) => [name, ...permissions])) : null;
}

export function lacksRole(rights: Rights, role: Role): boolean {
  return rights !== null && !rights.has(role) && !rights.has(ROLE_PERMISSIONS[role]);
}

export function toProfile(version: string, rights: Rights): ServerProfile {
  const barriers = versionBarriers(version, { checkOut: CHECK_OUT_SINCE });
  for (const [feature, roles] of FEATURE_ROLES) {
    const role = roles.find((needed) => lacksRole(rights, needed));
    if (role) barriers[feature] ??= { kind: "role", role };
  }
  return { version, barriers };
}
