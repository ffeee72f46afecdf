import readRows from '../../../src/services/history/readRows';
import { getCalendarRange } from '../../../src/utils/calendar';
import { openHistory, setTimeZone, startTestLogger } from './historyHarness';

describe.each([
  {
    hourCount: 23,
    days: ['2026-03-28', '2026-03-29', '2026-03-30'],
    startTexts: [
      '2026-03-28T23:40:00+01:00',
      '2026-03-29T00:10:00+01:00',
      '2026-03-29T23:40:00+02:00',
      '2026-03-30T00:10:00+02:00',
    ],
  },
  {
    hourCount: 25,
    days: ['2026-10-24', '2026-10-25', '2026-10-26'],
    startTexts: [
      '2026-10-24T23:40:00+02:00',
      '2026-10-25T00:10:00+02:00',
      '2026-10-25T23:40:00+01:00',
      '2026-10-26T00:10:00+01:00',
    ],
  },
])('around a DST change, a day of $hourCount hours', ({ days, startTexts }) => {
  const [previousDay, changeDay, nextDay] = days;
  let history;

  beforeEach(async () => {
    setTimeZone('Europe/Berlin');
    const logger = await startTestLogger({ driveCount: 0 });
    // Powers of two, so that each sum identifies its drives.
    startTexts.forEach((startText, index) =>
      logger.addDrive(1, {
        startAt: Date.parse(startText),
        distanceKm: 2 ** index,
      }),
    );
    history = await openHistory(logger);
    await history.syncRows();
  });

  test('totals the drives between its local midnights', async () => {
    expect(await history.readDayTotals()).toMatchObject([
      { day: previousDay, distanceKm: 1 },
      { day: changeDay, distanceKm: 2 + 4 },
      { day: nextDay, distanceKm: 8 },
    ]);
  });

  test('has a range that holds exactly those drives', async () => {
    const range = getCalendarRange(changeDay, 'day');
    const { drives } = await readRows(history, { range });
    expect(drives.map(drive => drive.distanceKm)).toEqual([4, 2]);
  });
});
