function freshDevice() {
  return {
    cameraAllowed: true,
    connected: true,
    hasMailApp: true,
    /** What the file picker answers with. Null is a cancel. */
    picked: null,
    keychain: new Map(),
    awakeTags: new Set(),
    /** Every address that was asked for. Only loopback is ever reached. */
    urls: [],
    openRequests: new Set(),
    sounds: [],
    mails: [],
    sharedUris: [],
  };
}

/** The phone behind the native stand-ins: tests set what it answers, and read what it was told. */
export const device = freshDevice();

export function wipeDevice() {
  Object.assign(device, freshDevice());
}
