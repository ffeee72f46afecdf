import createFormatter from '../../src/i18n/createFormatter';
import createI18n from '../../src/i18n/createI18n';

export const i18n = createI18n(['en-GB']);

export function buildFormatter(settings) {
  return createFormatter({
    settings: { distanceUnit: 'km', tempUnit: 'C', currency: '€', ...settings },
    locale: { languageTags: ['en-GB'], uses24HourClock: true },
    i18n,
  });
}
