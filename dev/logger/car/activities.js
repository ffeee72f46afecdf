// An activity is an open drive or charge. Its readings depend only on the time.
const {
  createChargeSampler,
  getChargerReadings,
} = require('../history/chargeSamples');
const { HOME, WORK, getLocation } = require('../history/locations');
const {
  CHARGE_EFFICIENCY,
  getBatteryLevel,
  getDrivePowerKw,
  getRangeEnergyKwh,
} = require('../history/physics');
const {
  createRoad,
  getCoordinates,
  getRoadDistanceKm,
} = require('../history/roads');
const { HOUR_MS, MINUTE_MS, SECOND_MS, roundTo } = require('../numbers');
const { completeCharge, completeDrive } = require('./rowDefaults');

const MEAN_SPEED_KMH = 68;
const SPEED_AMPLITUDE_KMH = 20;
const SPEED_TIME_CONSTANT_S = 18;

function getMotion(elapsedMs) {
  const seconds = elapsedMs / SECOND_MS;
  const phase = seconds / SPEED_TIME_CONSTANT_S;
  const speedIntegral =
    MEAN_SPEED_KMH * seconds +
    SPEED_AMPLITUDE_KMH * SPEED_TIME_CONSTANT_S * (1 - Math.cos(phase));
  return {
    speedKmh: MEAN_SPEED_KMH + SPEED_AMPLITUDE_KMH * Math.sin(phase),
    accelerationKmhPerS:
      (SPEED_AMPLITUDE_KMH / SPEED_TIME_CONSTANT_S) * Math.cos(phase),
    distanceKm: roundTo(speedIntegral / 3600, 3),
  };
}

/** The car alternates between two locations until the drive is closed. */
function openDrive(car, drives, startAt) {
  const id = drives.reserveId();
  const origin = getLocation(car.address);
  const turningPoint = origin === HOME ? WORK : HOME;
  const legKm = getRoadDistanceKm(origin, turningPoint);
  const legs = [
    { destination: turningPoint, road: createRoad(origin, turningPoint) },
    { destination: origin, road: createRoad(turningPoint, origin) },
  ];
  const getRangeKm = distanceKm =>
    roundTo(Math.max(0, car.rangeKm - distanceKm), 2);

  function getReadings(time) {
    const motion = getMotion(time - startAt);
    const { destination, road } =
      legs[Math.floor(motion.distanceKm / legKm) % 2];
    const fraction = (motion.distanceKm / legKm) % 1;
    const remainingKm = legKm * (1 - fraction);
    return {
      ...road.getPosition(fraction),
      heading: road.getHeading(fraction),
      elevationM: Math.round(road.getElevationM(fraction)),
      geofence: '',
      shiftState: 'D',
      speedKmh: Math.round(motion.speedKmh),
      powerKw: Math.round(getDrivePowerKw(motion)),
      ratedRangeKm: getRangeKm(motion.distanceKm),
      odometerKm: roundTo(car.odometerKm + motion.distanceKm, 2),
      userPresent: true,
      climateOn: true,
      insideTempC: 21,
      activeRoute: {
        destination: destination.address,
        ...getCoordinates(destination),
        distanceKm: roundTo(remainingKm, 6),
        minutes: roundTo((60 * remainingKm) / MEAN_SPEED_KMH, 6),
        trafficDelayMin: 2,
        arrivalBattery: getBatteryLevel(
          getRangeKm(motion.distanceKm + remainingKm),
          car.fullRangeKm,
        ),
      },
    };
  }

  function close(endAt) {
    const { activeRoute, ratedRangeKm } = getReadings(endAt);
    const fields = {
      id,
      startAt,
      endAt,
      startAddress: origin.address,
      endAddress: activeRoute.destination,
      distanceKm: getMotion(endAt - startAt).distanceKm,
      speedMaxKmh: MEAN_SPEED_KMH + SPEED_AMPLITUDE_KMH,
      startRangeKm: car.rangeKm,
      endRangeKm: ratedRangeKm,
    };
    const drive = drives.insertRow(car.id, completeDrive(car, fields, endAt));
    return {
      address: drive.endAddress,
      rangeKm: drive.endRangeKm,
      odometerKm: drive.endOdometerKm,
    };
  }

  return { close, getReadings };
}

/** `charge` is the row as it will be if the car reaches the charge limit. */
function openCharge(car, charges, startAt, { type, chargeLimit }) {
  const isBelowLimit =
    getBatteryLevel(car.rangeKm, car.fullRangeKm) < chargeLimit;
  const targetLevel = isBelowLimit ? chargeLimit : 100;
  // The minimum keeps a full battery charging long enough to be observed.
  const addedKwh = Math.max(
    1,
    roundTo(
      getRangeEnergyKwh((car.fullRangeKm * targetLevel) / 100 - car.rangeKm),
      2,
    ),
  );
  const charge = completeCharge(
    car,
    { id: charges.reserveId(), address: car.address, startAt, type, addedKwh },
    startAt,
  );
  const getSample = createChargeSampler(charge);

  function getReadings(time) {
    const sample = getSample(time);
    return {
      ...getChargerReadings(type, sample.powerKw),
      pluggedIn: true,
      chargingState: 'charging',
      chargeLimit: targetLevel,
      chargerPowerKw: sample.powerKw,
      powerKw: -sample.powerKw,
      addedKwh: sample.addedKwh,
      batteryLevel: sample.batteryLevel,
      ratedRangeKm: sample.rangeKm,
      timeToFullH: roundTo((charge.endAt - time) / HOUR_MS, 2),
    };
  }

  function close(endAt) {
    const sample = getSample(endAt);
    charges.insertRow(car.id, {
      ...charge,
      endAt,
      durationMin: Math.round((endAt - startAt) / MINUTE_MS),
      addedKwh: sample.addedKwh,
      usedKwh: roundTo(sample.addedKwh / CHARGE_EFFICIENCY[type], 2),
      endBattery: sample.batteryLevel,
      endRangeKm: sample.rangeKm,
    });
    return { rangeKm: sample.rangeKm, lastAddedKwh: sample.addedKwh };
  }

  return { charge, close, getReadings };
}

module.exports = { openCharge, openDrive };
