import { originOf, parseAddress } from "@/library/sierra/address";
import { problemOf, type Problem, type ProblemCode } from "@/problems/problem";

export type ConnectForm = Record<"address" | "username" | "password" | "key" | "secret", string>;

export interface SignIn {
  baseUrl: string;
  staffLogin: string;
  password: string;
  /** Left empty, the stored one is used. */
  key: string;
  secret: string;
}

interface Checked {
  problems: Partial<Record<keyof ConnectForm, Problem>>;
  signIn: SignIn | null;
}

function readAddress(typed: string): string | Problem {
  try {
    return parseAddress(typed);
  } catch (error) {
    return problemOf(error);
  }
}

/** Whether the key and secret that were stored for `savedFor` may go to the typed address. */
export function keepsCredentials(address: string, savedFor: string | null): boolean {
  const baseUrl = readAddress(address);
  return (
    typeof baseUrl === "string" && savedFor !== null && originOf(baseUrl) === originOf(savedFor)
  );
}

export function checkConnectForm(form: ConnectForm, savedFor: string | null): Checked {
  const problems: Checked["problems"] = {};
  const baseUrl = readAddress(form.address);
  if (typeof baseUrl !== "string") problems.address = baseUrl;

  const credentials = keepsCredentials(form.address, savedFor) ? [] : (["key", "secret"] as const);
  for (const name of ["address", "username", "password", ...credentials] as const) {
    if (form[name].trim() === "") problems[name] = { code: "fieldEmpty", values: {} };
  }
  if (typeof baseUrl !== "string" || Object.keys(problems).length > 0)
    return { problems, signIn: null };

  const { username, password, key, secret } = form;
  const signIn = {
    baseUrl,
    staffLogin: username.trim(),
    password,
    key: key.trim(),
    secret: secret.trim(),
  };
  return { problems, signIn };
}

const MENDED_IN_SET_UP: ReadonlySet<ProblemCode> = new Set([
  "signedOut",
  "wrongKey",
  "keyLacksRole",
  "notLibrarySystem",
  "redirected",
  "redirectedUnseen",
  "certificateRefused",
]);

/** Whether the address, the key or the secret may be what is wrong. */
export function isAboutSetUp(problem: Problem | null): boolean {
  return problem !== null && MENDED_IN_SET_UP.has(problem.code);
}
