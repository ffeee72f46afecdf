import AppError from '../../utils/AppError';
import { decodeEnvelope, encodeEnvelope } from './envelope';

const KEY_PREFIX = 'owner/';
// Android cannot read a row over about 2 MB. A UTF-16 code unit takes up to 3 bytes.
const MAX_CHUNK_LENGTH = 250000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

const getKey = name => KEY_PREFIX + name;
const getChunkKey = (key, index) => (index === 0 ? key : `${key}/${index}`);
const isChunkKeyOf = (name, key) =>
  key === getKey(name) || key.startsWith(`${getKey(name)}/`);

/** Returns `[chunkKey, chunk]` pairs for `text`, never splitting a surrogate pair. */
function splitIntoChunks(key, text) {
  const entries = [];
  let start = 0;
  while (start < text.length) {
    const limit = start + MAX_CHUNK_LENGTH;
    const end =
      text.codePointAt(limit - 1) > MAX_SINGLE_UNIT_CODE_POINT
        ? limit - 1
        : limit;
    entries.push([getChunkKey(key, entries.length), text.slice(start, end)]);
    start = end;
  }
  return entries;
}

/** Stops at a missing chunk, which leaves the text undecodable instead of silently shorter. */
function joinChunks(key, chunksByKey) {
  const chunks = [];
  while (getChunkKey(key, chunks.length) in chunksByKey) {
    chunks.push(chunksByKey[getChunkKey(key, chunks.length)]);
  }
  return chunks.join('');
}

async function readChunkKeys(storage, names) {
  const storedKeys = await storage.getAllKeys();
  return storedKeys.filter(key => names.some(name => isChunkKeyOf(name, key)));
}

async function readChunksByKey(storage, names) {
  try {
    const chunkKeys = await readChunkKeys(storage, names);
    return chunkKeys.length > 0 ? await storage.getMany(chunkKeys) : {};
  } catch {
    throw new AppError('storageRead');
  }
}

/**
 * Resolves with the saved data by name. Rejects when any entry cannot be read,
 * because starting from defaults would overwrite the owner's only copy.
 */
export async function readOwnerData(storage, names) {
  const chunksByKey = await readChunksByKey(storage, names);
  const chunkKeys = Object.keys(chunksByKey);
  const entries = names
    .filter(name => chunkKeys.some(key => isChunkKeyOf(name, key)))
    .map(name => [name, decodeEnvelope(joinChunks(getKey(name), chunksByKey))]);
  const damagedNames = entries
    .filter(([, data]) => data === null)
    .map(([name]) => name);
  if (damagedNames.length > 0) {
    throw new AppError('ownerDataDamaged', { names: damagedNames });
  }
  return Object.fromEntries(entries);
}

/** Writes in one transaction, which also empties the surplus chunks of a longer previous value. */
export async function writeOwnerData(storage, dataByName) {
  const entries = Object.entries(dataByName).flatMap(([name, data]) =>
    splitIntoChunks(getKey(name), encodeEnvelope(data)),
  );
  try {
    const previousKeys = await readChunkKeys(storage, Object.keys(dataByName));
    const emptyEntries = previousKeys.map(key => [key, '']);
    await storage.setMany(Object.fromEntries([...emptyEntries, ...entries]));
  } catch {
    throw new AppError('storageWrite');
  }
}

/** Moves unreadable entries to keys of their own, where nothing overwrites them. */
export async function quarantineOwnerData(storage, names) {
  const chunksByKey = await readChunksByKey(storage, names);
  const quarantinedAt = Date.now();
  const copies = Object.entries(chunksByKey).map(([key, chunk]) => [
    `quarantine/${key.slice(KEY_PREFIX.length)}/${quarantinedAt}`,
    chunk,
  ]);
  try {
    await storage.setMany(Object.fromEntries(copies));
    await storage.removeMany(Object.keys(chunksByKey));
  } catch {
    throw new AppError('storageWrite');
  }
}
