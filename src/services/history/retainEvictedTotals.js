import { sum } from 'd3-array';
import { getDayKey } from '../../utils/calendar';

const isDayInGap = (day, gap) =>
  day >= getDayKey(gap.from) && day <= getDayKey(gap.to);

/**
 * Adds to the freshly read `section` the drives that `evictedSection` counted and
 * that have become unreadable. Without their rows, only whole days can be kept,
 * and only when no deletion can explain the drives that those days lack.
 */
export default function retainEvictedTotals({ section, evictedSection, gaps }) {
  const { dayTotals, timeZone, uncountedRowCount = 0 } = evictedSection;
  const countMissingDrives = day =>
    dayTotals[day].driveCount - (section.dayTotals[day]?.driveCount ?? 0);
  const incompleteDays = Object.keys(dayTotals).filter(
    day =>
      countMissingDrives(day) > 0 && gaps.some(gap => isDayInGap(day, gap)),
  );
  const missingRowCount = sum(incompleteDays, countMissingDrives);
  const canRetainDays =
    timeZone === section.timeZone &&
    missingRowCount > 0 &&
    missingRowCount <= section.uncountedRowCount - uncountedRowCount;
  if (!canRetainDays) {
    return section;
  }
  return {
    ...section,
    rows: null,
    dayTotals: {
      ...section.dayTotals,
      ...Object.fromEntries(incompleteDays.map(day => [day, dayTotals[day]])),
    },
    uncountedRowCount: section.uncountedRowCount - missingRowCount,
  };
}
