import readBatteryHealth from '../../../src/services/statistics/readBatteryHealth';
import { HOUR_MS } from '../../../src/utils/time';

const CACHED_HEALTH = { healthPercent: 97 };
const SERVER_HEALTH = { healthPercent: 96 };

const buildEntry = (ageHours, health = CACHED_HEALTH) => ({
  health,
  fetchedAt: Date.now() - ageHours * HOUR_MS,
});

async function readHealth(cacheEntry, options) {
  const session = {
    cache: { readEntry: async () => cacheEntry },
    client: { getBatteryHealth: async () => ({ health: SERVER_HEALTH }) },
  };
  return (await readBatteryHealth(session, 1, options)).health;
}

test('figures under a day old come from the cache', async () => {
  expect(await readHealth(buildEntry(23))).toBe(CACHED_HEALTH);
});

test.each([
  ['is absent', null],
  ['is over a day old', buildEntry(25)],
  ['predates a clock that was set back', buildEntry(-48)],
  ['holds no figures', buildEntry(1, null)],
])('the server is asked when the cache entry %s', async (_, cacheEntry) => {
  expect(await readHealth(cacheEntry)).toBe(SERVER_HEALTH);
});

test('bypassesCache ignores a fresh cache entry', async () => {
  expect(await readHealth(buildEntry(1), { bypassesCache: true })).toBe(
    SERVER_HEALTH,
  );
});
