const { getLocation } = require('../history/locations');
const { getCoordinates } = require('../history/roads');

// Overrides of these values outlive a change of state.
const EQUIPMENT_DEFAULTS = {
  healthy: true,
  locked: true,
  sentry: false,
  windowsOpen: false,
  doorsOpen: false,
  driverFrontDoorOpen: false,
  driverRearDoorOpen: false,
  passengerFrontDoorOpen: false,
  passengerRearDoorOpen: false,
  trunkOpen: false,
  frunkOpen: false,
  climateOn: false,
  preconditioning: false,
  climateKeeperMode: 'off',
  insideTempC: 18.5,
  outsideTempC: 10,
  chargeLimit: 80,
  scheduledChargeAt: null,
  softwareVersion: '2026.44.1',
  updateAvailable: false,
  updateVersion: '',
  tyrePressuresBar: { fl: 2.9, fr: 2.875, rl: 2.925, rr: 2.9 },
  tyreWarnings: { fl: false, fr: false, rl: false, rr: false },
};

/** Every status value in SI. The null battery levels follow from the range. */
function getParkedStatus(car) {
  const location = getLocation(car.address);
  const isComplete = car.state === 'complete';
  return {
    ...EQUIPMENT_DEFAULTS,
    ...getCoordinates(location),
    state: isComplete ? 'online' : car.state,
    stateSince: car.stateSince,
    softwareVersion: car.softwareVersion ?? EQUIPMENT_DEFAULTS.softwareVersion,
    outsideTempC: car.outsideTempC,
    odometerKm: car.odometerKm,
    ratedRangeKm: car.rangeKm,
    batteryLevel: null,
    usableBatteryLevel: null,
    geofence: car.address,
    elevationM: location.elevationM,
    heading: 212,
    shiftState: '',
    // The logger does not clear the last speed on parking.
    speedKmh: car.hasDriven ? 5 : 0,
    powerKw: 0,
    activeRoute: null,
    userPresent: false,
    pluggedIn: isComplete,
    chargingState: isComplete ? 'complete' : 'disconnected',
    addedKwh: car.lastAddedKwh,
    chargerPowerKw: 0,
    chargerPhases: 0,
    chargerCurrentA: 0,
    chargerVoltageV: 2,
    timeToFullH: 0,
  };
}

module.exports = { EQUIPMENT_DEFAULTS, getParkedStatus };
