import { ProblemError } from "@/problems/problem";

const MAX_LENGTH = 60;

function tidy(text: string): string {
  return text.normalize("NFC").replace(/\s+/g, " ").trim();
}

function isTaken(name: string, taken: string[]): boolean {
  return taken.some((other) => other.toLowerCase() === name.toLowerCase());
}

/** A name that staff typed, tidied. */
export function checkName(typed: string, taken: string[] = []): string {
  const name = tidy(typed);
  if (name === "") throw new ProblemError("nameEmpty");
  if ([...name].length > MAX_LENGTH) throw new ProblemError("nameTooLong", { limit: MAX_LENGTH });
  if (isTaken(name, taken)) throw new ProblemError("nameTaken");
  return name;
}

/** A name that the app proposes: cut to fit, and numbered when it is taken. */
export function freeName(wanted: string, taken: string[]): string {
  const letters = [...tidy(wanted)];
  for (let copy = 1; ; copy += 1) {
    const suffix = copy === 1 ? "" : ` (${copy})`;
    const name = tidy(letters.slice(0, MAX_LENGTH - suffix.length).join("") + suffix);
    if (name !== "" && !isTaken(name, taken)) return name;
  }
}
