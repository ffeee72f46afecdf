import {
  expireImplausibleStatus,
  getStateDuration,
  markStatusStale,
} from '../analytics/staleStatus';
import { HOUR_MS, MINUTE_MS, isYoungerThan } from '../utils/time';

const UNVERIFIED_CHARGE_MS = HOUR_MS;
// The current-charge route resends every sample, so it is not requested on each poll.
const VERIFY_INTERVAL_MS = 15 * MINUTE_MS;

/**
 * Returns `readStatus(carId, { signal })`. A status has no timestamp, so a long
 * charge is checked against the logger's samples before it counts as live.
 */
export default function createStatusReader(client) {
  const checksByCarId = new Map();

  async function hasChargeEnded({ carId, stateSince, fetchedAt }, signal) {
    const previous = checksByCarId.get(carId);
    if (
      previous?.stateSince === stateSince &&
      !previous.hasEnded &&
      isYoungerThan(previous.checkedAt, VERIFY_INTERVAL_MS)
    ) {
      return false;
    }
    // A failed check is inconclusive, so the status is unchanged.
    const hasEnded = await client.getCurrentCharge(carId, { signal }).then(
      ({ isSupported, detail }) => isSupported && detail === null,
      () => false,
    );
    checksByCarId.set(carId, { stateSince, checkedAt: fetchedAt, hasEnded });
    return hasEnded;
  }

  return async function readStatus(carId, { signal } = {}) {
    const status = expireImplausibleStatus(
      await client.getStatus(carId, { signal }),
    );
    const needsCheck =
      status.state === 'charging' &&
      getStateDuration(status) > UNVERIFIED_CHARGE_MS;
    return needsCheck && (await hasChargeEnded(status, signal))
      ? markStatusStale(status)
      : status;
  };
}
