import { endOfDay } from "date-fns/endOfDay";
import { parseISO } from "date-fns/parseISO";

/** A card still works on the day it expires. */
export function hasExpired(date: string): boolean {
  return endOfDay(parseISO(date)).getTime() < Date.now();
}
