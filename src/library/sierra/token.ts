import { toBase64 } from "@exodus/bytes/base64.js";
import { z } from "zod";
import { API_VERSION, isKeyRefusal, USUAL_LIFETIME_S } from "@/library/sierra/assumptions";
import { outage } from "@/library/sierra/replies";
import { send } from "@/library/sierra/transport";

export const sierraTokenSchema = z.object({ value: z.string(), expiresAt: z.string() });

export type SierraToken = z.infer<typeof sierraTokenSchema>;

const grantSchema = z.object({
  access_token: z.string().min(1),
  expires_in: z.number().positive().max(1e9).catch(USUAL_LIFETIME_S),
});

interface KeyHolder {
  baseUrl: string;
  key: string;
  secret: string;
  timeoutMs?: number;
}

/** Null when the server refuses the key. An outage throws `unreachable`. */
export async function requestToken(holder: KeyHolder): Promise<SierraToken | null> {
  const { baseUrl, key, secret, timeoutMs } = holder;
  const reply = await send({
    url: `${baseUrl}/${API_VERSION}/token`,
    method: "POST",
    authorization: `Basic ${toBase64(new TextEncoder().encode(`${key}:${secret}`))}`,
    body: { type: "application/x-www-form-urlencoded", text: "grant_type=client_credentials" },
    isRead: true,
    timeoutMs,
  });
  if (isKeyRefusal(reply)) return null;
  const grant = grantSchema.safeParse(reply.json).data;
  if (!grant) throw outage(reply);
  const expiresAt = new Date(Date.now() + grant.expires_in * 1000).toISOString();
  return { value: grant.access_token, expiresAt };
}
