import { median } from 'd3-array';
import { isRouteKnown, isSameRoute } from './tags';

// Excludes detours, and unrelated loops that start and end at one address.
const MAX_DISTANCE_DEVIATION = 0.25;

/**
 * Compares `drive` with the other `drives` on its route, or returns null without
 * any. `efficiencyRank` is 1 for the lowest consumption among `rankedCount` drives.
 */
export default function compareWithRoute(drive, drives) {
  const otherDrives = drives.filter(
    other =>
      other.startAt !== drive.startAt &&
      isSameRoute(other, drive) &&
      Math.abs(other.distanceKm - drive.distanceKm) <=
        drive.distanceKm * MAX_DISTANCE_DEVIATION,
  );
  if (!isRouteKnown(drive) || otherDrives.length === 0) {
    return null;
  }
  const calculateMedian = field =>
    median(otherDrives, other => other[field]) ?? null;
  const efficiencies = otherDrives
    .map(other => other.efficiencyWhKm)
    .filter(value => value !== null);
  return {
    otherCount: otherDrives.length,
    medians: {
      efficiencyWhKm: calculateMedian('efficiencyWhKm'),
      durationMin: calculateMedian('durationMin'),
      energyKwh: calculateMedian('energyKwh'),
    },
    rankedCount: efficiencies.length + 1,
    efficiencyRank:
      drive.efficiencyWhKm === null || efficiencies.length === 0
        ? null
        : efficiencies.filter(value => value < drive.efficiencyWhKm).length + 1,
  };
}
