import { z } from "zod";
import { readSecret, writeSecret } from "@/connection/secret-store";
import { serverProfileSchema } from "@/library/server-profile";
import { originOf } from "@/library/sierra/address";
import { sierraTokenSchema } from "@/library/sierra/token";
import { ProblemError } from "@/problems/problem";
import { deviceStorage } from "@/storage/device-storage";
import { parseJson } from "@/storage/json";

const KEY = "connection";

const serverSchema = z.object({
  baseUrl: z.string(),
  staffLogin: z.string(),
  profile: serverProfileSchema,
});

const connectionSchema = z.object({
  signedInTo: z.enum(["demo", "server"]).nullable(),
  /** The last server that worked. It stays while nobody is signed in, for the next person. */
  server: serverSchema.nullable(),
});

const credentialsSchema = z.object({
  /** The only place that these may be sent to. */
  origin: z.string(),
  key: z.string(),
  secret: z.string(),
  token: sierraTokenSchema.nullable(),
});

export type Server = z.infer<typeof serverSchema>;
export type Connection = z.infer<typeof connectionSchema>;
export type Credentials = z.infer<typeof credentialsSchema>;

function saving(write: Promise<void>): Promise<void> {
  return write.catch(() => Promise.reject(new ProblemError("saveFailed")));
}

export async function readConnection(): Promise<Connection> {
  const [text] = await deviceStorage.getMany([KEY]);
  return parseJson(connectionSchema, text) ?? { signedInTo: null, server: null };
}

export function saveConnection(connection: Connection): Promise<void> {
  // Removing works on a full disk too.
  if (!connection.signedInTo && !connection.server) return saving(deviceStorage.removeMany([KEY]));
  return saving(deviceStorage.setMany([[KEY, JSON.stringify(connection)]]));
}

/** Null unless they were typed for this address's origin. */
export async function credentialsFor(baseUrl: string): Promise<Credentials | null> {
  const credentials = parseJson(credentialsSchema, await readSecret());
  return credentials?.origin === originOf(baseUrl) ? credentials : null;
}

export function saveCredentials(credentials: Credentials | null): Promise<void> {
  return saving(writeSecret(credentials && JSON.stringify(credentials)));
}

/** Where one person's data on one server is stored; with no server, the demo's. */
export function storagePrefix(server: Pick<Server, "baseUrl" | "staffLogin"> | null): string {
  if (!server) return "demo/";
  const owner = [server.baseUrl, server.staffLogin.toLowerCase()];
  return `staff/${owner.map(encodeURIComponent).join("/")}/`;
}
