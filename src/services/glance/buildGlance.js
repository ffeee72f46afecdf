import { UNKNOWN_VALUE } from '../../i18n/createFormatter';
import { getCarName, getLocationName, getLockState } from '../../i18n/labels';
import { HOUR_MS, MINUTE_MS } from '../../utils/time';
import { buildCarLink } from '../carLink';

export const GLANCE_VERSION = 1;
const STALE_AFTER_MS = 30 * MINUTE_MS;

/**
 * Returns everything a glance needs besides the status, in the owner's language
 * and units. The iOS widget fills the same template while the app is closed.
 */
export function buildGlanceTemplate({ serverId, car, formatter, t }) {
  const carName = getCarName(t, car);
  return {
    serverId,
    carId: car.id,
    carName,
    deepLink: buildCarLink(serverId, car.id),
    staleAfterMs: STALE_AFTER_MS,
    kmPerRangeUnit: 1 / formatter.convertQuantity('longDistance', 1),
    unknown: UNKNOWN_VALUE,
    battery: t('units.percentage', { value: '{value}' }),
    range: `{value} ${formatter.getUnit('longDistance')}`,
    charging: t('common.chargingState', { returnObjects: true }),
    lock: t('common.lockState', { returnObjects: true }),
    locationUnknown: t('glance.locationUnknown'),
    spoken: t('glance.spoken', { returnObjects: true, carName }),
  };
}

function selectSpokenPattern({ batteryLevel, ratedRangeKm }, patterns) {
  if (batteryLevel === null) {
    return patterns.unknown;
  }
  return ratedRangeKm === null ? patterns.batteryOnly : patterns.full;
}

function buildGlanceText(status, template) {
  const fillValue = (pattern, value, divisor = 1) =>
    value === null
      ? template.unknown
      : pattern.replace('{value}', Math.round(value / divisor));
  const battery = fillValue(template.battery, status.batteryLevel);
  const range = fillValue(
    template.range,
    status.ratedRangeKm,
    template.kmPerRangeUnit,
  );
  return {
    battery,
    range,
    charging: template.charging[status.chargingState ?? 'unknown'],
    lock: template.lock[getLockState(status.locked)],
    location: getLocationName(status) ?? template.locationUnknown,
    spoken: selectSpokenPattern(status, template.spoken)
      .replace('{battery}', battery)
      .replace('{range}', range),
  };
}

/** Returns the record that widgets, the live activity, the watch and voice draw. */
export function buildGlance(status, template) {
  const readAt = status.lastSeenAt;
  return {
    version: GLANCE_VERSION,
    serverId: template.serverId,
    carId: template.carId,
    carName: template.carName,
    deepLink: template.deepLink,
    readAt,
    staleAt: readAt + template.staleAfterMs,
    batteryLevel: status.batteryLevel,
    rangeKm: status.ratedRangeKm,
    chargeLimit: status.chargeLimit,
    chargingState: status.chargingState,
    chargeEndsAt:
      status.timeToFullH === null
        ? null
        : readAt + Math.round(status.timeToFullH * HOUR_MS),
    locked: status.locked,
    lat: status.lat,
    lon: status.lon,
    text: buildGlanceText(status, template),
  };
}
