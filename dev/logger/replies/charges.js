// A field set to undefined is left out of the serialized reply.
const {
  generateChargeSamples,
  getChargerReadings,
} = require('../history/chargeSamples');
const { MINUTE_MS } = require('../numbers');
const { formatDuration } = require('./format');

function formatCharge(charge, format) {
  const hasCoordinates = format.hasFeature('chargeCoordinates');
  const minimumUsedKwh = format.hasFeature('raisedEnergyUsed')
    ? charge.addedKwh
    : 0;
  const range = {
    start_range: format.convertLength(charge.startRangeKm),
    end_range: format.convertLength(charge.endRangeKm),
  };
  return {
    charge_id: charge.id,
    start_date: format.formatTime(charge.startAt),
    end_date: format.formatTime(charge.endAt),
    address: charge.address,
    charge_energy_added: charge.addedKwh,
    charge_energy_used: Math.max(charge.usedKwh ?? 0, minimumUsedKwh),
    cost: charge.cost ?? 0,
    duration_min: charge.durationMin,
    duration_str: formatDuration(charge.durationMin),
    battery_details: {
      start_battery_level: charge.startBattery,
      end_battery_level: charge.endBattery,
    },
    range_ideal: range,
    range_rated: range,
    outside_temp_avg: format.convertTemperature(charge.outsideTempC),
    odometer: format.hasFeature('chargeOdometer')
      ? format.convertLength(charge.odometerKm)
      : undefined,
    latitude: hasCoordinates ? charge.lat : undefined,
    longitude: hasCoordinates ? charge.lon : undefined,
  };
}

function formatSamples(samples, charge, format, { isCurrent }) {
  const isDc = charge.type === 'DC';
  const unknownText = isCurrent ? undefined : '<invalid>';
  return samples.map((sample, index) => {
    const readings = getChargerReadings(charge.type, sample.powerKw);
    return {
      detail_id: charge.id * 100000 + index,
      date: format.formatTime(sample.time),
      battery_level: sample.batteryLevel,
      usable_battery_level: sample.batteryLevel,
      charge_energy_added: sample.addedKwh,
      not_enough_power_to_heat: null,
      charger_details: {
        charger_actual_current: readings.chargerCurrentA,
        // charges/current rewrites "no phases" to 1.
        charger_phases: isCurrent && isDc ? 1 : readings.chargerPhases,
        charger_pilot_current: Math.max(16, readings.chargerCurrentA),
        charger_power: sample.powerKw,
        charger_voltage: readings.chargerVoltageV,
      },
      battery_info: {
        ideal_battery_range: isCurrent
          ? undefined
          : format.convertLength(sample.rangeKm),
        rated_battery_range: format.convertLength(sample.rangeKm),
        battery_heater: false,
        battery_heater_on: false,
        battery_heater_no_power: null,
      },
      conn_charge_cable: 'IEC',
      fast_charger_info: {
        fast_charger_present: isDc,
        fast_charger_brand: isDc ? 'Tesla' : unknownText,
        fast_charger_type: isDc ? 'Combo' : unknownText,
      },
      outside_temp: format.convertTemperature(charge.outsideTempC),
    };
  });
}

function formatChargeDetail(charge, format) {
  return {
    ...formatCharge(charge, format),
    charge_details: formatSamples(
      generateChargeSamples(charge),
      charge,
      format,
      { isCurrent: false },
    ),
  };
}

function formatCurrentCharge(charge, format, { isCharging, time }) {
  const samples = generateChargeSamples(
    charge,
    isCharging ? time : charge.endAt,
  );
  const latest = samples.at(-1);
  const durationMin = Math.floor((latest.time - charge.startAt) / MINUTE_MS);
  return {
    charge_id: charge.id,
    start_date: format.formatTime(charge.startAt),
    is_charging: isCharging,
    address: charge.address,
    charge_energy_added: latest.addedKwh,
    cost: charge.cost ?? 0,
    duration_min: durationMin,
    duration_str: formatDuration(durationMin),
    battery_details: {
      start_battery_level: charge.startBattery,
      current_battery_level: latest.batteryLevel,
    },
    rated_range: {
      start_range: format.convertLength(charge.startRangeKm),
      current_range: format.convertLength(latest.rangeKm),
      added_range: format.convertLength(latest.rangeKm - charge.startRangeKm),
    },
    outside_temp_avg: format.convertTemperature(charge.outsideTempC),
    odometer: format.convertLength(charge.odometerKm),
    charge_details: formatSamples(samples, charge, format, {
      isCurrent: true,
    }).reverse(),
  };
}

function isChargeUnreadable(charge) {
  return charge.isUnreadable || charge.outsideTempC === null;
}

module.exports = {
  formatCharge,
  formatChargeDetail,
  formatCurrentCharge,
  isChargeUnreadable,
};
