import { ProblemError, type Problem } from "@/problems/problem";

const MAX_LENGTH = 60;

function tidy(text: string): string {
  return text.normalize("NFC").replace(/\s+/g, " ").trim();
}

/** What of a name can be seen. Hangul's fillers and Braille's blank count as letters, but draw nothing. */
function visible(name: string): string {
  return tidy(name.replace(/[\p{Cf}\p{Cc}\u115f\u1160\u2800\u3164\uffa0]/gu, "")).toLowerCase();
}

function isBlank(name: string): boolean {
  return !/[^\s\p{M}]/u.test(visible(name));
}

function isTaken(name: string, taken: string[]): boolean {
  return taken.some((other) => visible(other) === visible(name));
}

/** Whether the name itself is at fault, and not the device or the server. */
export function blamesName({ code }: Problem): boolean {
  return code === "nameEmpty" || code === "nameTooLong" || code === "nameTaken";
}

/** A name that staff typed, tidied. */
export function checkName(typed: string, taken: string[] = []): string {
  const name = tidy(typed);
  if (isBlank(name)) throw new ProblemError("nameEmpty");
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
    if (!isBlank(name) && !isTaken(name, taken)) return name;
  }
}
