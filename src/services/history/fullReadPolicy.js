import { getTimeZoneSignature } from '../../utils/calendar';
import { DAY_MS } from '../../utils/time';
import { countRows } from './historyIndex';
import { END_MONTH } from './monthWindows';
import { ROW_KINDS } from './rowOrder';

const FULL_READ_INTERVAL_MS = 7 * DAY_MS;

/** The server's counts include the open drive or charge, which no list shows. */
export function countFinishedRows(car, carState) {
  return {
    drives: car.driveCount - (carState === 'driving' ? 1 : 0),
    charges: car.chargeCount - (carState === 'charging' ? 1 : 0),
  };
}

/**
 * Records how many of the server's rows start before `month`. New rows leave
 * these counts unchanged; a deletion or an import moves them.
 */
export function buildCheckpoint(index, serverCounts, month) {
  const recentWindow = { from: month, to: END_MONTH };
  const olderCounts = ROW_KINDS.map(kind => [
    kind,
    serverCounts[kind] - countRows(index, kind, recentWindow),
  ]);
  return { month, olderCounts: Object.fromEntries(olderCounts) };
}

export function isFullReadDue(index, serverCounts, now) {
  const { fullRead, checkpoint } = index;
  if (!fullRead) {
    return true;
  }
  const { olderCounts } = buildCheckpoint(
    index,
    serverCounts,
    checkpoint.month,
  );
  return (
    Math.abs(now - fullRead.startedAt) >= FULL_READ_INTERVAL_MS ||
    fullRead.timeZone !== getTimeZoneSignature() ||
    ROW_KINDS.some(kind => olderCounts[kind] !== checkpoint.olderCounts[kind])
  );
}
