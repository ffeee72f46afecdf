import path from 'path';
import { mapStatus } from '../../../src/api/mappers/status';
import parseResponse from '../../../src/api/parseResponse';
import createI18n from '../../../src/i18n/createI18n';
import { buildGlance } from '../../../src/services/glance/buildGlance';
import { buildGlanceTarget } from '../../../src/services/glance/glanceTarget';
import AppError from '../../../src/utils/AppError';
import { cases, readAt, templates } from '../../fixtures/glanceCases.json';
import {
  readRecordingText,
  recordingIndex,
  truth,
} from '../../support/recordings';

const KM_PER_UNIT = { km: 1, mi: 1.609344 };
const MS_PER_HOUR = 3600000;

const parseRecording = recording =>
  parseResponse({ status: 200, data: readRecordingText(recording) });

function buildRecordedGlance({ recording, template }) {
  const status = mapStatus(parseRecording(recording), {
    carId: 1,
    fetchedAt: readAt,
  });
  return buildGlance(status, templates[template]);
}

const getPublishedValues = ({ recording }) =>
  truth.statuses[path.basename(recording, '.json')]?.lastPublished;

const statusCases = cases.filter(({ glance }) => glance !== null);
const errorCases = cases.filter(({ glance }) => glance === null);
const measuredCases = statusCases.filter(
  testCase => getPublishedValues(testCase)?.battery_level,
);

test('the cases cover every recorded status in both unit sets', () => {
  const expectedCases = recordingIndex
    .filter(({ file }) => /^(km|mi)\/status-/.test(file))
    .flatMap(({ file }) => [`${file} km`, `${file} mi`]);
  expect(
    cases.map(({ recording, template }) => `${recording} ${template}`),
  ).toEqual(expect.arrayContaining(expectedCases));
});

test.each(['km', 'mi'])(
  'the %s template is the one that the Swift tests use',
  distanceUnit => {
    const locale = { languageTags: ['en-GB'], currencyCode: 'GBP' };
    const { template } = buildGlanceTarget({
      server: { id: templates.km.serverId },
      settings: { distanceUnit, widgetCar: { id: 1, name: 'Pebble' } },
      locale,
      i18n: createI18n(locale.languageTags),
    });
    expect(template).toEqual(templates[distanceUnit]);
  },
);

test.each(statusCases)(
  '$recording in $template gives the glance that Swift expects',
  testCase => {
    expect(buildRecordedGlance(testCase)).toEqual(testCase.glance);
  },
);

test.each(errorCases)(
  '$recording in $template gives no glance',
  ({ recording }) => {
    expect(() => parseRecording(recording)).toThrow(AppError);
  },
);

test.each(measuredCases)(
  '$recording in $template has the figures that the logger published',
  testCase => {
    const published = getPublishedValues(testCase);
    const unit = testCase.template;
    const expectedRange = Math.round(
      published.rated_battery_range_km / KM_PER_UNIT[unit],
    );
    const remainingMs = Math.round(published.time_to_full_charge * MS_PER_HOUR);

    expect(buildRecordedGlance(testCase)).toMatchObject({
      chargingState: published.charging_state?.toLowerCase() ?? null,
      chargeEndsAt: remainingMs > 0 ? readAt + remainingMs : null,
      locked: published.locked ?? null,
      lat: published.latitude,
      lon: published.longitude,
      text: {
        battery: `${published.battery_level}%`,
        range: `${expectedRange} ${unit}`,
      },
    });
  },
);
