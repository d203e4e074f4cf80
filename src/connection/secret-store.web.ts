// A browser has no keychain, so secrets last only as long as the tab.
const KEY = "credentials";

export async function readSecret(): Promise<string | null> {
  return sessionStorage.getItem(KEY);
}

export async function writeSecret(text: string | null): Promise<void> {
  if (text === null) sessionStorage.removeItem(KEY);
  else sessionStorage.setItem(KEY, text);
}
