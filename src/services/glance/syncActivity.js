import { MINUTE_MS } from '../../utils/time';
import { buildGlance } from './buildGlance';

// An older status comes from the cache and can be outdated.
const MAX_STATUS_AGE_MS = MINUTE_MS;

const isCurrent = status =>
  status !== null &&
  Math.abs(Date.now() - status.fetchedAt) <= MAX_STATUS_AGE_MS;

/**
 * Starts, updates or ends the live activity. `target` and `status` can be null.
 * Resolves with the next `shownChargeId`.
 */
export default async function syncActivity(
  extensions,
  { target, status, shownChargeId, hasGlanceChanged },
) {
  const activityKey = await extensions.getActivityKey();
  const expectedKey = target?.isActivityEnabled ? target.carKey : null;
  if (activityKey !== null && activityKey !== expectedKey) {
    await extensions.endActivity();
  }
  if (expectedKey === null) {
    return null;
  }

  const isShowing = activityKey === expectedKey;
  const isCharging = status?.chargingState === 'charging';
  if (isShowing && isCharging && hasGlanceChanged) {
    await extensions.updateActivity(buildGlance(status, target.template));
  }
  if (!isCurrent(status)) {
    return shownChargeId;
  }
  if (!isCharging) {
    if (isShowing) {
      await extensions.endActivity();
    }
    return null;
  }

  // An activity that was shown for this charge and is gone has been dismissed.
  const chargeId = String(status.stateSince);
  if (!isShowing && chargeId !== shownChargeId) {
    await extensions.startActivity(buildGlance(status, target.template));
  }
  return chargeId;
}
