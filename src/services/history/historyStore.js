import pLimit from 'p-limit';
import createWriteQueue from '../storage/writeQueue';
import {
  createEmptyIndex,
  listMonths,
  listMonthsToEvict,
} from './historyIndex';
import {
  buildSection,
  buildSectionAroundGaps,
  evictDriveRows,
  summarizeEntry,
} from './monthEntry';
import {
  addWindow,
  getUtcMonth,
  getUtcMonthStart,
  getWindowRange,
  groupRowsByMonth,
  includesMonth,
  subtractWindow,
} from './monthWindows';
import { ROW_KINDS } from './rowOrder';
import { overlapsRange } from './unreadableGaps';

const getMonthWindow = month => ({ from: month, to: month + 1 });

/**
 * Persists one car's history. `state` receives the current `index`, and a new
 * `changedRange` whenever rows change. Changes are applied one at a time, and
 * published before they are written: `flushWrites` waits for storage.
 */
export default function createHistoryStore({
  cache,
  carId,
  state,
  filterExistingRows,
  onDamagedEntry,
  onWriteError,
}) {
  const indexName = `${carId}/index`;
  const getEntryName = month =>
    `${carId}/month/${new Date(getUtcMonthStart(month)).toISOString().slice(0, 7)}`;
  const getIndex = () => state.getState().index;
  const enqueue = pLimit(1);
  const writeQueue = createWriteQueue({ cache, onError: onWriteError });
  // Every screen reads the newest months after each sync, so they stay in memory.
  const recentEntries = new Map();
  const firstRecentMonth = getUtcMonth(Date.now()) - 1;

  const indexLoaded = enqueue(async () => {
    state.setState({
      index: (await writeQueue.readEntry(indexName)) ?? createEmptyIndex(),
    });
  });

  function retainRecentEntries(entries) {
    for (const [month, entry] of entries) {
      if (month >= firstRecentMonth) {
        recentEntries.set(month, entry);
      }
    }
  }

  /** Applies `entries`, a Map by month, and queues them and the index as one transaction. */
  async function commitMonths(entries, indexChanges, changedWindow) {
    const index = { ...getIndex(), ...indexChanges };
    // Without entries, `months` keeps its identity and no total is computed again.
    if (entries.size > 0) {
      index.months = { ...index.months };
    }
    for (const [month, entry] of entries) {
      index.months[month] = summarizeEntry(entry);
      if (ROW_KINDS.every(kind => index.months[month].rowCounts[kind] === 0)) {
        entries.set(month, null);
        delete index.months[month];
      }
    }
    for (const month of listMonthsToEvict(index)) {
      index.months[month] = { ...index.months[month], hasDriveRows: false };
      const entry =
        entries.get(month) ?? (await writeQueue.readEntry(getEntryName(month)));
      if (entry) {
        entries.set(month, evictDriveRows(entry));
      }
    }

    const entriesByName = Object.fromEntries(
      [...entries].map(([month, entry]) => [getEntryName(month), entry]),
    );
    writeQueue.addBatch({ ...entriesByName, [indexName]: index });
    retainRecentEntries(entries);
    state.setState(
      changedWindow
        ? { index, changedRange: getWindowRange(changedWindow) }
        : { index },
    );
  }

  function applyKnownType(charge) {
    const type = getIndex().chargeTypes[charge.startAt];
    return type ? { ...charge, type } : charge;
  }

  async function buildEntry(month, rowsByKind, gaps) {
    const monthGaps = gaps.filter(gap =>
      overlapsRange(gap, getWindowRange(getMonthWindow(month))),
    );
    const needsCachedEntry = monthGaps.length > 0 && month in getIndex().months;
    const cachedEntry = needsCachedEntry
      ? await writeQueue.readEntry(getEntryName(month))
      : null;
    const entry = {};
    for (const kind of ROW_KINDS) {
      entry[kind] = await buildSectionAroundGaps({
        kind,
        rows: rowsByKind[kind].get(month) ?? [],
        gaps: monthGaps.filter(gap => gap.kind === kind),
        cachedSection: cachedEntry?.[kind],
        filterExistingRows,
      });
    }
    return entry;
  }

  async function replaceWindow(
    window,
    { drives, charges, gaps },
    indexChanges,
  ) {
    const index = { ...getIndex(), ...indexChanges };
    const rowsByKind = {
      drives: groupRowsByMonth(drives),
      charges: groupRowsByMonth(charges.map(applyKnownType)),
    };
    const months = new Set([
      ...rowsByKind.drives.keys(),
      ...rowsByKind.charges.keys(),
      ...listMonths(index, window),
    ]);
    const entries = new Map();
    for (const month of months) {
      entries.set(month, await buildEntry(month, rowsByKind, gaps));
    }

    const isOwnedGap = gap => includesMonth(window, getUtcMonth(gap.to));
    const changes = {
      ...indexChanges,
      unreadWindows: subtractWindow(index.unreadWindows, window),
      pendingWindows: subtractWindow(index.pendingWindows, window),
      gaps: [
        ...index.gaps.filter(gap => !isOwnedGap(gap)),
        ...gaps.filter(isOwnedGap),
      ],
    };
    await commitMonths(entries, changes, window);
  }

  /** Merges `changes` into the cached row that starts at `startAt`, if there is one. */
  async function updateRow(kind, startAt, changes, indexChanges) {
    const month = getUtcMonth(startAt);
    const entry =
      month in getIndex().months
        ? await writeQueue.readEntry(getEntryName(month))
        : null;
    const cachedRow = entry?.[kind].rows?.find(row => row.startAt === startAt);
    if (
      cachedRow &&
      Object.keys(changes).some(field => changes[field] !== cachedRow[field])
    ) {
      const rows = entry[kind].rows.map(row =>
        row === cachedRow ? { ...row, ...changes } : row,
      );
      const section = { ...entry[kind], ...buildSection(kind, rows) };
      const entries = new Map([[month, { ...entry, [kind]: section }]]);
      await commitMonths(entries, indexChanges, getMonthWindow(month));
    } else if (indexChanges) {
      await commitMonths(new Map(), indexChanges);
    }
  }

  /** In memory only: the next write persists it, and a relaunch detects it again. */
  function markMonthUnread(month) {
    const { months, unreadWindows, pendingWindows } = getIndex();
    if (!(month in months)) {
      return;
    }
    const index = {
      ...getIndex(),
      months: { ...months },
      unreadWindows: addWindow(unreadWindows, getMonthWindow(month)),
      pendingWindows: addWindow(pendingWindows, getMonthWindow(month)),
    };
    delete index.months[month];
    state.setState({ index });
    onDamagedEntry();
  }

  return {
    getIndex,
    loadIndex: () => indexLoaded.then(getIndex),
    flushWrites: writeQueue.flushBatches,

    /** Resolves with null for a damaged entry, after scheduling its month to be read again. */
    async readMonth(month) {
      const entry =
        recentEntries.get(month) ??
        (await writeQueue.readEntry(getEntryName(month)));
      if (!entry) {
        await enqueue(() => markMonthUnread(month));
      }
      return entry;
    },

    replaceWindow: (window, contents, indexChanges) =>
      enqueue(() => replaceWindow(window, contents, indexChanges)),

    updateIndex: changes => enqueue(() => commitMonths(new Map(), changes)),

    updateRow: (kind, startAt, changes) =>
      enqueue(() => updateRow(kind, startAt, changes)),

    saveChargeType: ({ startAt, type }) =>
      enqueue(() =>
        updateRow(
          'charges',
          startAt,
          { type },
          { chargeTypes: { ...getIndex().chargeTypes, [startAt]: type } },
        ),
      ),
  };
}
