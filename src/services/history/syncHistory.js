import AppError from '../../utils/AppError';
import { getTimeZoneSignature, isInRange } from '../../utils/calendar';
import { DAY_MS } from '../../utils/time';
import yieldToEventLoop from '../../utils/yieldToEventLoop';
import fetchWindow from './fetchWindow';
import {
  buildCheckpoint,
  countFinishedRows,
  isFullReadDue,
} from './fullReadPolicy';
import hasRewrittenRows from './hasRewrittenRows';
import { countRows } from './historyIndex';
import {
  END_MONTH,
  FIRST_MONTH,
  addWindow,
  getUtcMonth,
  getWindowRange,
} from './monthWindows';
import { createWindowPlanner } from './windowPlanner';

const RECENT_PERIOD_MS = 7 * DAY_MS;
const CONCURRENT_WINDOW_COUNT = 3;

export const getRecentWindow = now => ({
  from: getUtcMonth(now - RECENT_PERIOD_MS),
  to: END_MONTH,
});

/** An unknown car has empty lists, which must not replace its cached history. */
async function fetchCurrentCar({ client, car, signal }) {
  const { cars } = await client.getCars({ signal });
  const currentCar = cars.find(({ id }) => id === car.id);
  if (!currentCar) {
    throw new AppError('unknownCar', { carId: car.id });
  }
  return currentCar;
}

/** History does not depend on live data, so any failure only leaves the state unknown. */
function fetchCarState({ client, car, signal }) {
  return client.getStatus(car.id, { signal }).then(
    status => status.state,
    () => null,
  );
}

/** Reads the charges of `window` in one pass and its drives in concurrent parts. */
async function syncWindow(context, window) {
  const { car, store } = context;
  const index = store.getIndex();
  const request = { ...context, ignoresDateFilters: index.ignoresDateFilters };
  const otherRowCount =
    countRows(index, 'drives') - countRows(index, 'drives', window);
  // Without date filters every part would page from the top, so one part is planned.
  const expectedRowCount = index.ignoresDateFilters
    ? 0
    : car.driveCount - otherRowCount;
  const planner = createWindowPlanner({ car, window, expectedRowCount });
  const chargesPromise = fetchWindow({ ...request, kind: 'charges', window });

  async function fetchNextPart() {
    const part = planner.takeNextWindow();
    if (!part) {
      return null;
    }
    const drives = await fetchWindow({
      ...request,
      kind: 'drives',
      window: part,
    });
    planner.recordRows(part, drives.rows);
    return { part, drives };
  }

  async function savePart({ part, drives }) {
    const charges = await chargesPromise;
    // Parsing a response and saving it would otherwise be one long task.
    await yieldToEventLoop();
    const range = getWindowRange(part);
    await store.replaceWindow(part, {
      drives: drives.rows,
      charges: charges.rows.filter(charge => isInRange(charge.startAt, range)),
      gaps: [...drives.gaps, ...charges.gaps],
    });
  }

  /** The server works on the next part while this one is saved. */
  async function syncParts() {
    let fetchedPart = await fetchNextPart();
    while (fetchedPart) {
      [fetchedPart] = await Promise.all([
        fetchNextPart(),
        savePart(fetchedPart),
      ]);
    }
  }

  await Promise.all([
    chargesPromise,
    ...Array.from({ length: CONCURRENT_WINDOW_COUNT }, syncParts),
  ]);
}

/** Returns the months between the previous sync's recent window and this one's. */
function getSkippedWindow({ checkpoint }, recentWindow) {
  return checkpoint && checkpoint.month < recentWindow.from
    ? { from: checkpoint.month, to: recentWindow.from }
    : null;
}

/**
 * Brings `store` up to date: the recent months first, then those since the last
 * sync, then whatever is pending. Each window is saved as soon as it is read.
 */
export default async function syncHistory({
  client,
  car: cachedCar,
  store,
  isFullRead,
  signal,
  onCarFetched,
}) {
  const now = Date.now();
  const recentWindow = getRecentWindow(now);
  const request = { client, car: cachedCar, window: recentWindow, signal };
  const carStatePromise = fetchCarState(request);
  const [drives, charges, car] = await Promise.all([
    fetchWindow({ ...request, kind: 'drives' }),
    fetchWindow({ ...request, kind: 'charges' }),
    fetchCurrentCar(request),
    store.loadIndex(),
  ]);
  onCarFetched(car);

  const rowsByKind = { drives: drives.rows, charges: charges.rows };
  if (await hasRewrittenRows(store, recentWindow, rowsByKind)) {
    // Saved before the rows are replaced, so that an interruption leaves the full read due.
    await store.updateIndex({ fullRead: null });
  }

  const context = { client, car, store, signal };
  const { unreadWindows } = store.getIndex();
  const skippedWindow = getSkippedWindow(store.getIndex(), recentWindow);
  await store.replaceWindow(
    recentWindow,
    { ...rowsByKind, gaps: [...drives.gaps, ...charges.gaps] },
    {
      ignoresDateFilters: drives.ignoresDateFilters,
      recentReadAt: now,
      unreadWindows: skippedWindow
        ? addWindow(unreadWindows, skippedWindow)
        : unreadWindows,
    },
  );
  if (skippedWindow) {
    await syncWindow(context, skippedWindow);
  }

  const serverCounts = countFinishedRows(car, await carStatePromise);
  const indexChanges = {
    checkpoint: buildCheckpoint(
      store.getIndex(),
      serverCounts,
      recentWindow.from,
    ),
  };
  if (isFullRead || isFullReadDue(store.getIndex(), serverCounts, now)) {
    indexChanges.fullRead = {
      startedAt: now,
      timeZone: getTimeZoneSignature(),
    };
    indexChanges.pendingWindows = [
      { from: FIRST_MONTH, to: recentWindow.from },
    ];
  }
  await store.updateIndex(indexChanges);

  for (const window of store.getIndex().pendingWindows) {
    await syncWindow(context, window);
  }
  // Screens defer expensive work until `syncedAt` is set, so the rows are written
  // first. After a failed write, the rows in memory are still current.
  try {
    await store.flushWrites();
  } finally {
    await store.updateIndex({ syncedAt: now });
  }
  await store.flushWrites();
}
