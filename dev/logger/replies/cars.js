const {
  EFFICIENCY_KWH_PER_KM,
  NEW_FULL_RANGE_KM,
  getRangeEnergyKwh,
} = require('../history/physics');

const CAR_MODEL = { model: 'Y', trim_badging: '74D' };
const CAR_EXTERIOR = {
  exterior_color: 'DeepBlue',
  spoiler_type: 'None',
  wheel_type: 'Apollo19',
};

function formatCar(car, database, format) {
  const createdAt = format.formatTime(car.createdAt);
  // The counts include the open row, which the lists hide.
  const countRows = (table, openState) =>
    table.getRows(car.id).length + (car.state === openState ? 1 : 0);
  return {
    car_id: car.id,
    name: car.name,
    car_details: {
      eid: 90000000000000000,
      vid: 1000000000 + car.id,
      vin: `TESTVIN${String(car.id).padStart(10, '0')}`,
      ...CAR_MODEL,
      efficiency: EFFICIENCY_KWH_PER_KM,
    },
    car_exterior: CAR_EXTERIOR,
    car_settings: {
      suspend_min: 21,
      suspend_after_idle_min: 15,
      req_not_unlocked: false,
      free_supercharging: false,
      use_streaming_api: true,
    },
    teslamate_details: { inserted_at: createdAt, updated_at: createdAt },
    teslamate_stats: {
      total_charges: countRows(database.charges, 'charging'),
      total_drives: countRows(database.drives, 'driving'),
      total_updates: database.updates.getRows(car.id).length,
    },
  };
}

function formatBatteryHealth(car, database, format) {
  const hasCharges = database.charges.getRows(car.id).length > 0;
  const maxRangeKm = hasCharges ? NEW_FULL_RANGE_KM : 0;
  const currentRangeKm = hasCharges ? car.fullRangeKm : 0;
  return {
    max_range: format.convertLength(maxRangeKm),
    current_range: format.convertLength(currentRangeKm),
    max_capacity: getRangeEnergyKwh(maxRangeKm),
    current_capacity: getRangeEnergyKwh(currentRangeKm),
    rated_efficiency: hasCharges ? getRangeEnergyKwh(100) : 0,
    battery_health_percentage: (100 * currentRangeKm) / NEW_FULL_RANGE_KM,
  };
}

function formatUpdate(update, format) {
  return {
    update_id: update.id,
    start_date: format.formatTime(update.startAt),
    end_date: format.formatTime(update.endAt),
    version: update.version,
  };
}

module.exports = {
  CAR_EXTERIOR,
  CAR_MODEL,
  formatBatteryHealth,
  formatCar,
  formatUpdate,
};
