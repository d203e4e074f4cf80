/** `read` comes at once on each read. One of the others follows when the outcome is known. */
export type Cue =
  | "read"
  | "added"
  | "attention"
  | "waiting"
  | "duplicate"
  | "failed"
  | "found"
  | "miss"
  | "misplaced";
