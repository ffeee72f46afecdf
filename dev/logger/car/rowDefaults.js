const { buildCharge } = require('../history/charging');
const { getLocation } = require('../history/locations');
const {
  EFFICIENCY_KWH_PER_KM,
  getBatteryLevel,
  getOutsideTempC,
  getRangeEnergyKwh,
} = require('../history/physics');
const { MINUTE_MS, clamp, roundTo } = require('../numbers');

const CHARGERS = {
  AC: { type: 'AC', powerKw: 11 },
  DC: { type: 'DC', powerKw: 250 },
};
// Four streamed points a second and four polled points a minute.
const FULL_RATE_POINTS_PER_MINUTE = 244;

/** Completes whichever of startAt, endAt and durationMin `fields` omits. */
function resolveTimes(fields, defaultDurationMin, now) {
  const durationMs = (fields.durationMin ?? defaultDurationMin) * MINUTE_MS;
  const startAt = fields.startAt ?? (fields.endAt ?? now) - durationMs;
  const endAt = fields.endAt ?? startAt + durationMs;
  return {
    startAt,
    endAt,
    durationMin: Math.round((endAt - startAt) / MINUTE_MS),
  };
}

/** Applies `fields`, keeping energy, ranges, distance and odometer consistent. */
function mergeDriveFields(drive, fields) {
  const merged = { ...drive, ...fields };
  if ('energyKwh' in fields && !('endRangeKm' in fields)) {
    merged.endRangeKm = roundTo(
      merged.startRangeKm - fields.energyKwh / EFFICIENCY_KWH_PER_KM,
      6,
    );
  }
  if ('distanceKm' in fields && !('endOdometerKm' in fields)) {
    merged.endOdometerKm = roundTo(
      merged.startOdometerKm + fields.distanceKm,
      6,
    );
  }
  merged.energyKwh = getRangeEnergyKwh(merged.startRangeKm - merged.endRangeKm);
  return merged;
}

function completeDrive(car, fields, now) {
  const defaultDurationMin = Math.max(
    10,
    Math.round((fields.pointCount ?? 0) / FULL_RATE_POINTS_PER_MINUTE),
  );
  const times = resolveTimes(fields, defaultDurationMin, now);
  const {
    distanceKm = roundTo(times.durationMin * 0.85, 3),
    energyKwh = distanceKm * EFFICIENCY_KWH_PER_KM,
    startOdometerKm = car.odometerKm,
  } = fields;
  const rangeLossKm = energyKwh / EFFICIENCY_KWH_PER_KM;
  const {
    startRangeKm = 'endRangeKm' in fields
      ? fields.endRangeKm + rangeLossKm
      : Math.max(car.rangeKm, rangeLossKm + 20),
    endRangeKm = roundTo(startRangeKm - rangeLossKm, 6),
    startBattery = clamp(
      getBatteryLevel(startRangeKm, car.fullRangeKm),
      0,
      100,
    ),
    endBattery = clamp(getBatteryLevel(endRangeKm, car.fullRangeKm), 0, 100),
  } = fields;
  return {
    ...times,
    startAddress: 'Home',
    endAddress: 'Gym',
    distanceKm,
    speedMaxKmh: clamp(
      Math.round((60 * distanceKm) / Math.max(1, times.durationMin)) + 28,
      30,
      200,
    ),
    startBattery,
    endBattery,
    startUsableBattery: startBattery,
    endUsableBattery: endBattery,
    startRangeKm,
    endRangeKm,
    startOdometerKm,
    endOdometerKm: roundTo(startOdometerKm + distanceKm, 6),
    outsideTempC: getOutsideTempC(times.startAt),
    isUnreadable: false,
    ...fields,
    energyKwh: getRangeEnergyKwh(startRangeKm - endRangeKm),
  };
}

function completeCharge(car, fields, now) {
  const { address = 'Home', type = 'AC', addedKwh = 10 } = fields;
  const addedRangeKm = addedKwh / EFFICIENCY_KWH_PER_KM;
  const {
    startRangeKm = clamp(car.fullRangeKm - addedRangeKm, 0, car.rangeKm),
    endRangeKm = roundTo(startRangeKm + addedRangeKm, 2),
  } = fields;
  const charge = buildCharge({
    location: getLocation(address),
    charger: CHARGERS[type],
    startAt: fields.startAt ?? now,
    endRangeKm: Math.max(endRangeKm, addedRangeKm),
    fullRangeKm: Math.max(car.fullRangeKm, endRangeKm, addedRangeKm),
    addedKwh,
  });
  return {
    ...charge,
    ...resolveTimes(fields, charge.durationMin, now),
    odometerKm: car.odometerKm,
    ...fields,
  };
}

module.exports = { completeCharge, completeDrive, mergeDriveFields };
