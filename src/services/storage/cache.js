import pLimit from 'p-limit';
import AppError from '../../utils/AppError';
import { decodeEnvelope, encodeEnvelope } from './envelope';

const CACHE_PREFIX = 'cache/';

const getServerPrefix = serverId => `${CACHE_PREFIX}${serverId}/`;

/** Lists the cache keys of one server, or of all when `serverId` is omitted. */
export async function listCacheKeys(storage, serverId) {
  const prefix = serverId ? getServerPrefix(serverId) : CACHE_PREFIX;
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

export async function deleteCache(storage, serverId) {
  try {
    await storage.removeMany(await listCacheKeys(storage, serverId));
  } catch {
    throw new AppError('storageWrite');
  }
}

/** Versioned JSON entries of one server. Everything here can be fetched again. */
export function createCache(storage, serverId) {
  const getKey = name => getServerPrefix(serverId) + name;
  const enqueue = pLimit(1);
  let isClosed = false;

  function enqueueWrite(write) {
    return enqueue(async () => {
      if (isClosed) {
        throw new AppError('cancelled');
      }
      try {
        await write();
      } catch {
        throw new AppError('storageWrite');
      }
    });
  }

  /** Resolves with null for an absent or unreadable entry, so the caller rebuilds it. */
  async function readEntry(name) {
    try {
      return decodeEnvelope(await storage.getItem(getKey(name)));
    } catch {
      return null;
    }
  }

  return {
    readEntry,

    /** Writes all of `dataByName` in one transaction. */
    writeEntries(dataByName) {
      const entries = Object.entries(dataByName).map(([name, data]) => [
        getKey(name),
        encodeEnvelope(data),
      ]);
      return enqueueWrite(() => storage.setMany(Object.fromEntries(entries)));
    },

    async removeEntries(names) {
      if (names.length > 0) {
        await enqueueWrite(() => storage.removeMany(names.map(getKey)));
      }
    },

    /** Rejects later writes, and resolves once the write in progress has ended. */
    close() {
      isClosed = true;
      return enqueue(() => {});
    },
  };
}
