import { decodeEnvelope, encodeEnvelope } from '../storage/envelope';

const STORAGE_KEY = 'glance/record';

/** The state last sent to the extensions. Like them, it persists across launches. */
export const EMPTY_RECORD = {
  carKey: null,
  status: null,
  signature: null,
  // The charge for which a live activity has been shown.
  shownChargeId: null,
};

export async function readGlanceRecord(storage) {
  return decodeEnvelope(await storage.getItem(STORAGE_KEY)) ?? EMPTY_RECORD;
}

export function writeGlanceRecord(storage, record) {
  return record.carKey === null
    ? storage.removeMany([STORAGE_KEY])
    : storage.setMany({ [STORAGE_KEY]: encodeEnvelope(record) });
}
