/**
 * An item's id as Sierra's desktop client shows and searches it: a type letter, the id and a check
 * digit. An id that is no plain number has no check digit, and stays as it is.
 */
export function recordNumber(id: string): string {
  if (!/^\d+$/.test(id)) return id;
  const sum = id
    .split("")
    .reduce((total, digit, at) => total + Number(digit) * (id.length + 1 - at), 0);
  return `i${id}${"0123456789x"[sum % 11]}`;
}
