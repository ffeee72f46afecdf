const { getBatteryLevel } = require('../history/physics');
const { roundTo } = require('../numbers');
const { assertOneOf } = require('../settings');
const { openCharge, openDrive } = require('./activities');
const { EQUIPMENT_DEFAULTS, getParkedStatus } = require('./parkedStatus');

const CAR_STATES = [
  'online',
  'driving',
  'charging',
  'complete',
  'asleep',
  'unknown',
];

/** The state machine of one car. It updates `car` when an activity closes. */
function createLiveCar(car, { drives, charges, getTime }) {
  let activity = null;
  let overrides = {};
  let awakeSince = car.stateSince;

  function getOverriddenRangeKm() {
    const { ratedRangeKm, batteryLevel } = overrides;
    if (ratedRangeKm !== undefined || batteryLevel === undefined) {
      return ratedRangeKm;
    }
    return roundTo((car.fullRangeKm * batteryLevel) / 100, 2);
  }

  function enterState(state, time, chargeType) {
    Object.assign(car, activity?.close(time));
    car.rangeKm = getOverriddenRangeKm() ?? car.rangeKm;
    car.odometerKm = overrides.odometerKm ?? car.odometerKm;
    car.hasDriven = car.state === 'driving' && state === 'online';
    overrides = Object.fromEntries(
      Object.entries(overrides).filter(([key]) => key in EQUIPMENT_DEFAULTS),
    );
    if (car.state === 'asleep') {
      awakeSince = time;
    }
    car.state = state;
    // After a drive or charge, the logger reports the time the car woke.
    car.stateSince = ['online', 'complete'].includes(state) ? awakeSince : time;
    activity = null;
    if (state === 'driving') {
      activity = openDrive(car, drives, time);
    } else if (state === 'charging') {
      const { chargeLimit } = { ...EQUIPMENT_DEFAULTS, ...overrides };
      activity = openCharge(car, charges, time, {
        type: chargeType,
        chargeLimit,
      });
    }
  }

  function closeFinishedCharge() {
    if (activity?.charge && activity.charge.endAt <= getTime()) {
      enterState('complete', activity.charge.endAt);
    }
  }

  function setState(state, { chargeType = 'AC' } = {}) {
    assertOneOf('state', state, CAR_STATES);
    assertOneOf('chargeType', chargeType, ['AC', 'DC']);
    if (state !== car.state) {
      enterState(state, getTime(), chargeType);
    }
  }

  function getStatus() {
    const status = {
      ...getParkedStatus(car),
      ...activity?.getReadings(getTime()),
      ...overrides,
    };
    status.batteryLevel ??= getBatteryLevel(
      activity ? status.ratedRangeKm : car.rangeKm,
      car.fullRangeKm,
    );
    status.usableBatteryLevel ??= status.batteryLevel;
    status.ratedRangeKm = getOverriddenRangeKm() ?? status.ratedRangeKm;
    return status;
  }

  function setStatus(fields) {
    const status = getStatus();
    Object.keys(fields).forEach(key =>
      assertOneOf('status field', key, Object.keys(status)),
    );
    overrides = {
      ...overrides,
      ...fields,
      tyrePressuresBar: {
        ...status.tyrePressuresBar,
        ...fields.tyrePressuresBar,
      },
      tyreWarnings: { ...status.tyreWarnings, ...fields.tyreWarnings },
    };
  }

  return {
    closeFinishedCharge,
    getOpenCharge: () => activity?.charge,
    getStatus,
    setState,
    setStatus,
  };
}

module.exports = { CAR_STATES, createLiveCar };
