const STORAGE_VERSION = 1;

export const encodeEnvelope = data =>
  JSON.stringify({ version: STORAGE_VERSION, data });

/** Returns null when `text` is absent, damaged or of another format version. */
export function decodeEnvelope(text) {
  try {
    const { version, data } = JSON.parse(text);
    return version === STORAGE_VERSION && typeof data === 'object'
      ? data
      : null;
  } catch {
    return null;
  }
}
