import { z } from "zod";
import { versionBarriers, type ServerProfile } from "@/library/server-profile";
import {
  FEATURE_ROLES,
  isRateLimit,
  releaseIn,
  ROLE_PERMISSIONS,
  type Role,
} from "@/library/sierra/assumptions";
import { verified, type Session } from "@/library/sierra/session";
import { listOf, optional, textSchema } from "@/library/sierra/shapes";
import { send } from "@/library/sierra/transport";
import { ProblemError } from "@/problems/problem";

export const CHECK_OUT_SINCE = "5.2";

const aboutSchema = z.object({ sierraVersion: textSchema });

const tokenInfoSchema = z.object({
  roles: z.array(z.object({ name: optional(textSchema), permissions: listOf(textSchema) })),
});

/** The names of a key's roles and permissions. Null when the server will not tell them. */
export type Rights = ReadonlySet<string | undefined> | null;

/** Null when something other than Sierra answers. */
export async function readRelease(baseUrl: string, timeoutMs?: number): Promise<string | null> {
  const reply = await send({ url: `${baseUrl}/about`, method: "GET", isRead: true, timeoutMs });
  if (!reply || reply.status >= 500 || isRateLimit(reply.status, reply.fault)) {
    throw new ProblemError("unreachable");
  }
  const about = aboutSchema.safeParse(reply.json).data;
  if (!about) return null;
  const release = releaseIn(about.sierraVersion);
  if (!release) throw new ProblemError("versionUnsupported", { version: about.sierraVersion });
  return release;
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
