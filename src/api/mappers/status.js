import {
  createUnitReaders,
  readBoolean,
  readNonZero,
  readNumber,
  readPosition,
  readText,
  readTimestamp,
  requireObject,
} from './fields';

const STATES = [
  'online',
  'asleep',
  'suspended',
  'driving',
  'charging',
  'updating',
  'offline',
];

const CHARGING_STATES = new Map([
  ['disconnected', 'disconnected'],
  ['starting', 'charging'],
  ['charging', 'charging'],
  ['complete', 'complete'],
  ['stopped', 'stopped'],
  ['nopower', 'stopped'],
]);

const TYRE_SUFFIXES = {
  frontLeft: 'fl',
  frontRight: 'fr',
  rearLeft: 'rl',
  rearRight: 'rr',
};

const DOOR_FIELDS = {
  driverFrontDoor: 'driver_front_door_open',
  driverRearDoor: 'driver_rear_door_open',
  passengerFrontDoor: 'passenger_front_door_open',
  passengerRearDoor: 'passenger_rear_door_open',
};

const OTHER_OPENING_FIELDS = {
  windows: 'windows_open',
  frunk: 'frunk_open',
  trunk: 'trunk_open',
};

function mapChargingState(state, charging) {
  const reportedState = CHARGING_STATES.get(charging.charging_state);
  if (reportedState === 'charging' && ['offline', 'asleep'].includes(state)) {
    // The topic keeps its last value after the logger loses the car.
    return null;
  }
  if (reportedState) {
    return reportedState;
  }
  // Servers before 1.18.0 have no charging_state.
  if (state === 'charging') {
    return 'charging';
  }
  if (readBoolean(charging.plugged_in) === null) {
    return null;
  }
  return charging.plugged_in ? 'stopped' : 'disconnected';
}

function mapCharging(chargingState, charging) {
  const session = chargingState === 'charging' ? charging : {};
  const isPluggedIn =
    chargingState !== null && chargingState !== 'disconnected';
  return {
    chargingState,
    chargeLimit: readNonZero(charging.charge_limit_soc),
    chargerPowerKw: readNumber(session.charger_power),
    timeToFullH: readNonZero(session.time_to_full_charge),
    // The counter keeps the last session's value after unplugging.
    chargeAddedKwh: isPluggedIn
      ? readNonZero(charging.charge_energy_added)
      : null,
    scheduledChargeAt: readTimestamp(charging.scheduled_charging_start_time),
  };
}

function mapOpenings(carStatus) {
  const listOpen = fields =>
    Object.keys(fields).filter(name => carStatus[fields[name]] === true);
  const doors = listOpen(DOOR_FIELDS);
  // Servers before 1.18.0 report the doors only as a group.
  if (doors.length === 0 && carStatus.doors_open === true) {
    doors.push('doors');
  }
  return [...doors, ...listOpen(OTHER_OPENING_FIELDS)];
}

function mapTyres(tpms, readBar) {
  return Object.entries(TYRE_SUFFIXES).map(([position, suffix]) => ({
    position,
    pressureBar: readNonZero(readBar(tpms?.[`tpms_pressure_${suffix}`])),
    hasWarning: tpms?.[`tpms_soft_warning_${suffix}`] === true,
  }));
}

function mapActiveRoute(route, readKm) {
  const destination = readText(route?.destination);
  return (
    destination && {
      destination,
      distanceKm: readKm(route.distance_to_arrival),
      minutesToArrival: readNumber(route.minutes_to_arrival),
      trafficDelayMin: readNonZero(route.traffic_minutes_delay),
      arrivalBatteryLevel: readNumber(route.energy_at_arrival),
    }
  );
}

function mapTemperatures(climate, readCelsius) {
  const insideTempC = readCelsius(climate?.inside_temp);
  const outsideTempC = readCelsius(climate?.outside_temp);
  // Unpublished temperatures both read as 0 °C.
  return insideTempC === 0 && outsideTempC === 0
    ? { insideTempC: null, outsideTempC: null }
    : { insideTempC, outsideTempC };
}

/** The server sends 0, false or "" for values that were never published. */
export function mapStatus(data, { carId, fetchedAt }) {
  const status = requireObject(data.status, 'status');
  const { readKm, readCelsius, readBar } = createUnitReaders(data.units);
  const state = STATES.includes(status.state) ? status.state : 'offline';
  const charging = status.charging_details ?? {};
  // Lock, plug and climate are published together, once the car is seen awake.
  const hasAwakeData =
    state === 'charging' ||
    readText(charging.charging_state) !== null ||
    readNonZero(charging.charge_limit_soc) !== null;
  const carStatus = hasAwakeData ? status.car_status : null;
  // Speed, power and route are left over after parking or losing the signal.
  const driving = state === 'driving' ? status.driving_details : null;
  const battery = status.battery_details;
  const ratedRangeKm = readNonZero(readKm(battery?.rated_battery_range));
  const readLevel = hasAwakeData || ratedRangeKm ? readNumber : readNonZero;
  const versions = status.car_versions;
  // Servers too old to name a pressure unit also leave the speed in km/h.
  const readSpeed = data.units.unit_of_pressure ? readKm : readNumber;

  return {
    carId,
    fetchedAt,
    lastSeenAt: fetchedAt,
    state,
    stateSince: readTimestamp(status.state_since),
    batteryLevel: readLevel(battery?.battery_level),
    ratedRangeKm,
    ...readPosition(status.car_geodata?.location ?? status.car_geodata),
    geofence: readText(status.car_geodata?.geofence),
    ...mapCharging(
      hasAwakeData ? mapChargingState(state, charging) : null,
      charging,
    ),
    ...mapTemperatures(status.climate_details, readCelsius),
    climateOn: hasAwakeData
      ? readBoolean(status.climate_details?.is_climate_on)
      : null,
    locked: readBoolean(carStatus?.locked),
    sentry: readBoolean(carStatus?.sentry_mode),
    openings:
      readBoolean(carStatus?.doors_open) === null
        ? null
        : mapOpenings(carStatus),
    odometerKm: readNonZero(readKm(status.odometer)),
    speedKmh: readSpeed(driving?.speed),
    powerKw: readNumber(driving?.power),
    activeRoute: mapActiveRoute(driving?.active_route, readKm),
    tyres: mapTyres(status.tpms_details, readBar),
    softwareVersion: readText(versions?.version),
    isUpdateAvailable: versions?.update_available === true,
    updateVersion: readText(versions?.update_version),
    serverUnits: {
      distanceUnit: data.units.unit_of_length,
      tempUnit: data.units.unit_of_temperature,
      pressureUnit: data.units.unit_of_pressure ?? 'bar',
    },
  };
}
