const axios = require('axios');

/** AsyncStorage's interface over the Map `items`. `beforeWrite` may throw to fail a write. */
function createMemoryStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  const storage = {
    items,
    beforeWrite() {},
    getAllKeys: async () => [...items.keys()],
    getItem: async key => items.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, items.get(key) ?? null])),
    async setMany(entries) {
      storage.beforeWrite();
      Object.entries(entries).forEach(([key, text]) => items.set(key, text));
    },
    async removeMany(keys) {
      storage.beforeWrite();
      keys.forEach(key => items.delete(key));
    },
  };
  return storage;
}

/** Makes every later write to `storage` fail, as on a full disk. */
function failWrites(storage) {
  storage.beforeWrite = () => {
    throw new Error('ENOSPC');
  };
}

function createMemoryKeychain() {
  const secrets = new Map();
  return {
    secrets,
    readSecret: async key => secrets.get(key) ?? null,
    writeSecret: async (key, secret) => secrets.set(key, secret),
    deleteSecret: async key => secrets.delete(key),
  };
}

/** Device services for tests in Node: real HTTP, with storage and keychain in memory. */
function createTestDevice({ storedItems, ...overrides } = {}) {
  return {
    // Like the native clients, returns a redirect to another origin as the response.
    httpAdapter: config =>
      axios.getAdapter('http')({ ...config, maxRedirects: 0, proxy: false }),
    keychain: createMemoryKeychain(),
    locale: {
      languageTags: ['en-GB'],
      currencyCode: 'GBP',
      uses24HourClock: true,
    },
    network: { subscribe: () => () => {} },
    storage: createMemoryStorage(storedItems),
    ...overrides,
  };
}

/** Returns a saved server's record for the address `url`. */
function buildServer(url, fields) {
  const { origin, host } = new URL(url);
  return {
    id: 'server-1',
    name: 'Garage',
    kind: 'selfHosted',
    authMethod: 'none',
    baseUrl: url,
    origin,
    host,
    createdAt: 0,
    ...fields,
  };
}

module.exports = { buildServer, createTestDevice, failWrites };
