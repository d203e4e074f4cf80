const LAUNCH = Date.now().toString(36);

let issued = 0;

/** Unique on this device. Ids are stored with every entry, so they are shorter than a UUID. */
export function newId(): string {
  issued += 1;
  return `${LAUNCH}-${issued.toString(36)}`;
}
