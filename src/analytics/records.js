import { greatest, groups, least, max, sort } from 'd3-array';
import { getCoveredRange } from './coverage';

export const MIN_RECORD_DRIVE_COUNT = 5;
// On shorter drives, cabin heating or one slope outweighs the driving.
export const MIN_EFFICIENCY_RECORD_KM = 10;

/** Ranks the named destinations of `drives` by their number of arrivals. */
function rankDestinations(drives) {
  const destinations = groups(
    drives.filter(drive => drive.endAddress !== null),
    drive => drive.endAddress,
  ).map(([address, arrivals]) => ({
    address,
    visitCount: arrivals.length,
    lastVisitAt: max(arrivals, drive => drive.endAt),
  }));
  return sort(
    destinations,
    destination => -destination.visitCount,
    destination => destination.address,
  );
}

/** Returns the places and record drives, or null with too few drives. The earliest drive wins a tie. */
export function findDriveRecords(drives) {
  if (drives.length < MIN_RECORD_DRIVE_COUNT) {
    return null;
  }
  const sortedDrives = sort(drives, drive => drive.startAt);
  // Whole metres, so that rounding errors of unit conversion decide nothing.
  const getMeters = drive => Math.round(drive.distanceKm * 1000);
  const getEfficiency = drive => drive.efficiencyWhKm;
  const candidates = sortedDrives.filter(
    drive =>
      drive.efficiencyWhKm !== null &&
      getMeters(drive) >= MIN_EFFICIENCY_RECORD_KM * 1000,
  );
  return {
    places: rankDestinations(drives),
    longestDrive: greatest(sortedDrives, getMeters),
    mostEfficientDrive: least(candidates, getEfficiency) ?? null,
    leastEfficientDrive: greatest(candidates, getEfficiency) ?? null,
    range: getCoveredRange(drives),
  };
}

/** Returns the entry of `dayTotals` with the greatest distance, or null without drives. */
export function findBiggestDay(dayTotals) {
  const drivenDays = dayTotals.filter(totals => totals.driveCount > 0);
  return greatest(drivenDays, totals => totals.distanceKm) ?? null;
}
