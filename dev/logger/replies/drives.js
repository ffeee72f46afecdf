const {
  generateDrivePoints,
  getPowerLimitsKw,
} = require('../history/drivePoints');
const { roundTo } = require('../numbers');
const { formatDuration } = require('./format');

const CABIN_TEMP_C = 21;

function formatDrive(drive, format) {
  const { distanceKm, durationMin, energyKwh } = drive;
  const powerLimits = getPowerLimitsKw(drive);
  const endsCold = drive.endUsableBattery !== drive.endBattery;
  const isPrecise = durationMin > 1 && distanceKm > 1 && !endsCold;
  const range = {
    start_range: format.convertLength(drive.startRangeKm),
    end_range: format.convertLength(drive.endRangeKm),
    range_diff: format.convertLength(
      Math.max(0, roundTo(drive.startRangeKm - drive.endRangeKm, 6)),
    ),
  };
  const reply = {
    drive_id: drive.id,
    start_date: format.formatTime(drive.startAt),
    end_date: format.formatTime(drive.endAt),
    start_address: drive.startAddress,
    end_address: drive.endAddress,
    odometer_details: {
      odometer_start: format.convertLength(drive.startOdometerKm),
      odometer_end: format.convertLength(drive.endOdometerKm),
      odometer_distance: format.convertLength(distanceKm),
    },
    duration_min: durationMin,
    duration_str: formatDuration(durationMin),
    speed_max: format.convertWholeSpeed(drive.speedMaxKmh),
    speed_avg:
      durationMin === 0
        ? 0
        : format.convertLength((distanceKm / durationMin) * 60),
    power_max: powerLimits.max,
    power_min: powerLimits.min,
    battery_details: {
      start_usable_battery_level: drive.startUsableBattery,
      start_battery_level: drive.startBattery,
      end_usable_battery_level: drive.endUsableBattery,
      end_battery_level: drive.endBattery,
      reduced_range:
        endsCold || drive.startUsableBattery !== drive.startBattery,
      is_sufficiently_precise: isPrecise,
    },
    range_ideal: range,
    range_rated: range,
    outside_temp_avg: format.convertTemperature(drive.outsideTempC),
    inside_temp_avg:
      drive.outsideTempC === null
        ? null
        : format.convertTemperature(CABIN_TEMP_C),
  };
  if (format.hasFeature('driveEnergy')) {
    reply.energy_consumed_net = energyKwh > 0 ? energyKwh : null;
    // The real server converts Wh/km as a length, which is wrong in miles.
    reply.consumption_net = isPrecise
      ? format.convertLength((energyKwh * 1000) / distanceKm)
      : null;
  }
  return reply;
}

function formatPolledGroups(rangeKm, drive, format) {
  const cabinTemp = format.convertTemperature(CABIN_TEMP_C);
  return {
    climate: {
      inside_temp: cabinTemp,
      outside_temp: format.convertTemperature(drive.outsideTempC),
      is_climate_on: true,
      fan_status: 3,
      driver_temp_setting: cabinTemp,
      passenger_temp_setting: cabinTemp,
      is_rear_defroster_on: false,
      is_front_defroster_on: false,
    },
    battery: {
      ...formatRanges(rangeKm, format),
      battery_heater: false,
      battery_heater_on: false,
      battery_heater_no_power: null,
    },
  };
}

function formatRanges(rangeKm, format) {
  return {
    est_battery_range: format.convertLength(roundTo(rangeKm * 0.88, 2)),
    ideal_battery_range: format.convertLength(rangeKm),
    rated_battery_range: format.convertLength(rangeKm),
  };
}

function clearValues(group) {
  return Object.fromEntries(Object.keys(group).map(key => [key, null]));
}

function formatDriveDetail(drive, format, seed) {
  const template = formatPolledGroups(0, drive, format);
  const streamedGroups = {
    climate: clearValues(template.climate),
    battery: clearValues(template.battery),
  };
  const points = generateDrivePoints(drive, seed).map((point, index) => {
    const groups = point.isPolled
      ? formatPolledGroups(point.rangeKm, drive, format)
      : streamedGroups;
    return {
      detail_id: drive.id * 100000 + index,
      date: format.formatTime(point.time),
      latitude: point.lat,
      longitude: point.lon,
      speed: format.convertWholeSpeed(point.speedKmh),
      power: point.powerKw,
      odometer: format.convertLength(point.odometerKm),
      battery_level: point.batteryLevel,
      usable_battery_level: point.isPolled ? point.usableBatteryLevel : null,
      elevation: point.isPolled ? null : point.elevationM,
      climate_info: groups.climate,
      battery_info: groups.battery,
    };
  });
  return {
    ...formatDrive(drive, format),
    drive_details: points.length > 0 ? points : null,
  };
}

function isDriveUnreadable(drive, format) {
  return (
    drive.isUnreadable ||
    (drive.outsideTempC === null && !format.hasFeature('nullDriveTemperature'))
  );
}

module.exports = {
  formatDrive,
  formatDriveDetail,
  formatRanges,
  isDriveUnreadable,
};
