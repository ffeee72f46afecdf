import createI18n from '../../src/i18n/createI18n';
import { buildGlance } from '../../src/services/glance/buildGlance';
import { buildGlanceTarget } from '../../src/services/glance/glanceTarget';

test('a German device gets a German glance', () => {
  const locale = { languageTags: ['de-DE'], currencyCode: 'EUR' };
  const { template } = buildGlanceTarget({
    server: { id: 'garage' },
    settings: { distanceUnit: 'km', widgetCar: { id: 1, name: 'Pebble' } },
    locale,
    i18n: createI18n(locale.languageTags),
  });
  const status = {
    batteryLevel: 61,
    ratedRangeKm: 300,
    chargingState: 'charging',
    locked: true,
    geofence: null,
    lat: null,
  };

  expect(buildGlance(status, template).text).toEqual({
    battery: '61\u00a0%',
    range: '300 km',
    charging: 'Lädt',
    lock: 'Verriegelt',
    location: 'Standort unbekannt',
    spoken: 'Pebble hat 61\u00a0% Akku und 300 km Reichweite.',
  });
});
