import AppError from '../../utils/AppError';
import { decodeEnvelope, encodeEnvelope } from './envelope';

const getKey = name => `owner/${name}`;

async function readTexts(storage, names) {
  try {
    const textsByKey = await storage.getMany(names.map(getKey));
    return names
      .map(name => [name, textsByKey[getKey(name)] ?? null])
      .filter(([, text]) => text !== null);
  } catch {
    throw new AppError('storageRead');
  }
}

/**
 * Resolves with the saved data by name. Rejects when any entry cannot be read,
 * because starting from defaults would overwrite the owner's only copy.
 */
export async function readOwnerData(storage, names) {
  const entries = (await readTexts(storage, names)).map(([name, text]) => [
    name,
    decodeEnvelope(text),
  ]);
  const damagedNames = entries
    .filter(([, data]) => data === null)
    .map(([name]) => name);
  if (damagedNames.length > 0) {
    throw new AppError('ownerDataDamaged', { names: damagedNames });
  }
  return Object.fromEntries(entries);
}

export async function writeOwnerData(storage, dataByName) {
  const entries = Object.entries(dataByName).map(([name, data]) => [
    getKey(name),
    encodeEnvelope(data),
  ]);
  try {
    await storage.setMany(Object.fromEntries(entries));
  } catch {
    throw new AppError('storageWrite');
  }
}

/** Moves unreadable entries to keys of their own, where nothing overwrites them. */
export async function quarantineOwnerData(storage, names) {
  const copies = (await readTexts(storage, names)).map(([name, text]) => [
    `quarantine/${name}/${Date.now()}`,
    text,
  ]);
  try {
    await storage.setMany(Object.fromEntries(copies));
    await storage.removeMany(names.map(getKey));
  } catch {
    throw new AppError('storageWrite');
  }
}
