import { replayRecording, startHttpServer } from '../../support/httpServer';
import matchApproximately from '../../support/matchApproximately';
import { readRecording, truth } from '../../support/recordings';
import { calculateAverageEfficiency } from '../../../src/analytics/totals';
import {
  getLifetime,
  getSummary,
  openHistory,
  setTimeZone,
} from './historyHarness';

let server;
afterEach(() => {
  server.close();
});

/** Serves the recorded pages of `units` as one page, like a server without date filters. */
async function syncRecordedHistory(units) {
  server = await startHttpServer((request, response) => {
    const kind = request.url.match(/drives|charges/)?.[0];
    if (!kind) {
      replayRecording(`${units}/cars.json`)(request, response);
      return;
    }
    const pages = ['1', '2', '3-last'].map(
      page => readRecording(`${units}/${kind}-page-${page}.json`).data,
    );
    response.end(
      JSON.stringify({
        data: { ...pages[0], [kind]: pages.flatMap(page => page[kind]) },
      }),
    );
  });
  const history = await openHistory(server);
  await history.syncRows();
  return history;
}

function buildExpectedMonths(timeZone) {
  const { drives, charges } = truth.monthlyByStart[timeZone];
  const months = drives.map(driveMonth => {
    const chargeMonth = charges.find(({ month }) => month === driveMonth.month);
    return {
      month: driveMonth.month,
      driveCount: driveMonth.count,
      distanceKm: driveMonth.distance_km,
      driveMin: driveMonth.duration_min,
      driveKwh: driveMonth.net_energy_kwh,
      chargeCount: chargeMonth?.count ?? 0,
      addedKwh: chargeMonth?.energy_added_kwh ?? 0,
      cost: chargeMonth?.cost ?? 0,
    };
  });
  return matchApproximately(months);
}

describe.each(['km', 'mi'])('totals from the %s recordings', units => {
  test('equal the stored lifetime sums', async () => {
    const { drives, charges } = truth.lifetime;
    const lifetime = getLifetime(await syncRecordedHistory(units));
    expect(calculateAverageEfficiency(lifetime)).toBeCloseTo(
      drives.wh_per_km,
      2,
    );
    expect(lifetime).toMatchObject(
      matchApproximately({
        driveCount: drives.count,
        distanceKm: drives.distance_km,
        driveMin: drives.duration_min,
        driveKwh: drives.net_energy_kwh,
        chargeCount: charges.count,
        addedKwh: charges.energy_added_kwh,
        usedKwh: charges.larger_of_used_and_added_kwh,
        cost: charges.cost,
        pricedKwh: charges.paid_energy_added_kwh,
        unpricedCount: charges.cost_unknown_count + charges.cost_zero_count,
      }),
    );
  });

  test.each(Object.keys(truth.monthlyByStart))(
    'equal the stored months on a phone in %s',
    async timeZone => {
      setTimeZone(timeZone);
      expect(getSummary(await syncRecordedHistory(units)).months).toMatchObject(
        buildExpectedMonths(timeZone),
      );
    },
  );
});

test('months follow the phone to another time zone', async () => {
  setTimeZone('Europe/Berlin');
  const history = await syncRecordedHistory('km');
  setTimeZone('America/Los_Angeles');
  await history.syncRows();
  expect(getSummary(history).months).toMatchObject(
    buildExpectedMonths('America/Los_Angeles'),
  );
});
