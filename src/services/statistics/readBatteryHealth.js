import { DAY_MS, isYoungerThan } from '../../utils/time';

const MAX_CACHE_AGE_MS = DAY_MS;

export const getBatteryHealthCacheName = carId => `${carId}/batteryHealth`;

/**
 * Resolves with `{ isSupported, health, fetchedAt }`. The request takes the
 * server seconds, so cached figures are reused for a day unless `bypassesCache`.
 */
export default async function readBatteryHealth(
  { cache, client },
  carId,
  { bypassesCache = false, signal } = {},
) {
  const cached = bypassesCache
    ? null
    : await cache.readEntry(getBatteryHealthCacheName(carId));
  if (cached?.health && isYoungerThan(cached.fetchedAt, MAX_CACHE_AGE_MS)) {
    return cached;
  }
  const response = await client.getBatteryHealth(carId, { signal });
  return { ...response, fetchedAt: Date.now() };
}
