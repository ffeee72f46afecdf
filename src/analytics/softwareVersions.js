import { bisector, median, sort } from 'd3-array';
import { getDayKey } from '../utils/calendar';
import { DAY_MS } from '../utils/time';
import { calculateAverageEfficiency, sumTotals } from './totals';

export const MIN_VERSION_DISTANCE_KM = 50;

const dayBisector = bisector(totals => totals.day);

const getInstalledAt = update => update.endAt ?? update.startAt;

/** Day totals cannot be split, so a day belongs to the version installed at its noon. */
function getFirstDay(update) {
  const date = new Date(getInstalledAt(update));
  return getDayKey(date.setHours(date.getHours() + 12));
}

/** Returns the period and the driving on each of `updates`, newest first. `dayTotals` is oldest first. */
export function buildVersionHistory({ updates, dayTotals, now }) {
  const sortedUpdates = sort(updates, getInstalledAt);
  const findFirstDayIndex = update =>
    update
      ? dayBisector.left(dayTotals, getFirstDay(update))
      : dayTotals.length;

  const versions = sortedUpdates.map((update, index) => {
    const nextUpdate = sortedUpdates[index + 1];
    const installedAt = getInstalledAt(update);
    const replacedAt = nextUpdate ? getInstalledAt(nextUpdate) : now;
    const totals = sumTotals(
      dayTotals.slice(findFirstDayIndex(update), findFirstDayIndex(nextUpdate)),
    );
    return {
      id: update.id,
      version: update.version,
      installedAt,
      dayCount: Math.max(0, Math.round((replacedAt - installedAt) / DAY_MS)),
      distanceKm: totals.distanceKm,
      efficiencyWhKm:
        Math.round(totals.driveKwhDistanceKm) < MIN_VERSION_DISTANCE_KM
          ? null
          : calculateAverageEfficiency(totals),
    };
  });
  return versions.reverse();
}

/** Returns the median `dayCount` of the replaced `versions` (newest first), or null without one. */
export function calculateTypicalUpdateInterval(versions) {
  return median(versions.slice(1), version => version.dayCount) ?? null;
}
