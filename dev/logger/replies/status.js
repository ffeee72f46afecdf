const { CAR_EXTERIOR, CAR_MODEL } = require('./cars');
const { formatRanges } = require('./drives');

const WHEELS = ['fl', 'fr', 'rl', 'rr'];
const EMPTY_ROUTE = {
  destination: '',
  arrivalBattery: 0,
  distanceKm: 0,
  minutes: 0,
  trafficDelayMin: 0,
  lat: 0,
  lon: 0,
};

function formatCarStatus(status) {
  const doors = {
    driver_front_door_open: status.driverFrontDoorOpen,
    driver_rear_door_open: status.driverRearDoorOpen,
    passenger_front_door_open: status.passengerFrontDoorOpen,
    passenger_rear_door_open: status.passengerRearDoorOpen,
  };
  return {
    healthy: status.healthy,
    locked: status.locked,
    sentry_mode: status.sentry,
    windows_open: status.windowsOpen,
    doors_open: status.doorsOpen || Object.values(doors).includes(true),
    ...doors,
    trunk_open: status.trunkOpen,
    frunk_open: status.frunkOpen,
    is_user_present: status.userPresent,
    center_display_state: status.userPresent ? 4 : 0,
  };
}

function formatDrivingDetails(status, format) {
  const route = { ...EMPTY_ROUTE, ...status.activeRoute };
  return {
    active_route: {
      destination: route.destination,
      energy_at_arrival: route.arrivalBattery,
      distance_to_arrival: format.convertLength(route.distanceKm),
      minutes_to_arrival: route.minutes,
      traffic_minutes_delay: route.trafficDelayMin,
      location: { latitude: route.lat, longitude: route.lon },
    },
    active_route_destination: route.destination,
    active_route_latitude: route.lat,
    active_route_longitude: route.lon,
    shift_state: status.shiftState,
    power: status.powerKw,
    speed: format.convertWholeSpeed(status.speedKmh),
    heading: status.heading,
    elevation: status.elevationM,
  };
}

function formatChargingDetails(status, format) {
  return {
    plugged_in: status.pluggedIn,
    charging_state: status.chargingState,
    charge_energy_added: status.addedKwh,
    charge_limit_soc: status.chargeLimit,
    charge_port_door_open: status.pluggedIn,
    charger_actual_current: status.chargerCurrentA,
    charger_phases: status.chargerPhases,
    charger_power: status.chargerPowerKw,
    charger_voltage: status.chargerVoltageV,
    charge_current_request: 16,
    charge_current_request_max: 16,
    scheduled_charging_start_time: format.formatTime(status.scheduledChargeAt),
    time_to_full_charge: status.timeToFullH,
  };
}

function formatTyres(status, format) {
  return Object.fromEntries([
    ...WHEELS.map(wheel => [
      `tpms_pressure_${wheel}`,
      format.convertPressure(status.tyrePressuresBar[wheel]),
    ]),
    ...WHEELS.map(wheel => [
      `tpms_soft_warning_${wheel}`,
      status.tyreWarnings[wheel],
    ]),
  ]);
}

function formatStatus(car, format) {
  const status = car.live.getStatus();
  const location = { latitude: status.lat, longitude: status.lon };
  return {
    display_name: car.name,
    state: status.state,
    state_since: format.formatTime(status.stateSince),
    odometer: format.convertLength(status.odometerKm),
    car_status: formatCarStatus(status),
    car_details: CAR_MODEL,
    car_exterior: CAR_EXTERIOR,
    car_geodata: { geofence: status.geofence, location, ...location },
    car_versions: {
      version: status.softwareVersion,
      update_available: status.updateAvailable,
      update_version: status.updateVersion,
    },
    driving_details: formatDrivingDetails(status, format),
    climate_details: {
      is_climate_on: status.climateOn,
      inside_temp: format.convertTemperature(status.insideTempC),
      outside_temp: format.convertTemperature(status.outsideTempC),
      is_preconditioning: status.preconditioning,
      climate_keeper_mode: status.climateKeeperMode,
    },
    battery_details: {
      ...formatRanges(status.ratedRangeKm, format),
      battery_level: status.batteryLevel,
      usable_battery_level: status.usableBatteryLevel,
    },
    charging_details: formatChargingDetails(status, format),
    tpms_details: formatTyres(status, format),
  };
}

module.exports = { formatStatus };
