const {
  HOUR_MS,
  SECOND_MS,
  clamp,
  getCumulativeFractions,
  interpolate,
  interpolateAt,
  roundTo,
  sumValues,
} = require('../numbers');
const { getLocation } = require('./locations');
const { getDrivePowerKw } = require('./physics');
const { createRandom } = require('./random');
const { createRoad } = require('./roads');

const POLL_INTERVAL_MS = 15 * SECOND_MS;
const DEFAULT_POINT_INTERVAL_MS = 2 * SECOND_MS;
const STEPS_PER_SECTION = 6;

function getPowerLimitsKw({ speedMaxKmh }) {
  return {
    min: -Math.round(speedMaxKmh * 0.55),
    max: Math.round(speedMaxKmh * 1.1),
  };
}

/** Returns evenly timed speeds that meet the drive's maximum and mean. */
function generateSpeeds(drive, durationMs, random) {
  const meanKmh = drive.distanceKm / (durationMs / HOUR_MS);
  const sectionCount = clamp(Math.round(durationMs / (50 * SECOND_MS)), 3, 80);
  const stopProbability = meanKmh > 75 ? 0 : 0.15;
  const levels = [0];
  for (let section = 0; section < sectionCount; section++) {
    const envelope =
      Math.sin((Math.PI * (section + 0.5)) / sectionCount) ** 0.3;
    const isStop = section > 0 && random.generateBoolean(stopProbability);
    const target = envelope * random.generateFloat(0.55, 1);
    for (let step = 0; step < STEPS_PER_SECTION; step++) {
      const level =
        isStop && step < 4 ? 0 : target * random.generateFloat(0.97, 1.03);
      levels.push(clamp(level, levels.at(-1) - 0.35, levels.at(-1) + 0.25));
    }
  }
  levels.push(levels.at(-1) / 2, 0);

  const maxLevel = Math.max(...levels);
  const scaleLevels = exponent =>
    levels.map(
      level => Math.max(1, drive.speedMaxKmh) * (level / maxLevel) ** exponent,
    );
  // A larger exponent lowers the mean and keeps the maximum.
  let exponent = 0.2;
  while (
    exponent < 5 &&
    sumValues(scaleLevels(exponent)) / levels.length > meanKmh
  ) {
    exponent *= 1.05;
  }
  return scaleLevels(exponent);
}

/** Returns the power at each of `speeds`, offset to sum to the drive's energy. */
function generatePowers(drive, durationMs, speeds, elevations) {
  const stepSeconds = durationMs / SECOND_MS / (speeds.length - 1);
  const getSlope = (values, index) =>
    (values[index] - values[Math.max(0, index - 1)]) / stepSeconds;
  const powers = speeds.map((speedKmh, index) =>
    getDrivePowerKw({
      speedKmh,
      accelerationKmhPerS: getSlope(speeds, index),
      climbMPerS: getSlope(elevations, index),
    }),
  );
  const offsetKw =
    drive.energyKwh / (durationMs / HOUR_MS) -
    sumValues(powers) / powers.length;
  const limits = getPowerLimitsKw(drive);
  return powers.map(powerKw =>
    clamp(powerKw + offsetKw, limits.min, limits.max),
  );
}

/** The stream's rate varies slowly, so index and time are not proportional. */
function generateTimeFractions(pointCount, random) {
  if (pointCount < 2) {
    return Array(pointCount).fill(0);
  }
  return getCumulativeFractions(
    Array.from(
      { length: pointCount - 1 },
      (_, index) =>
        random.generateFloat(0.5, 1.5) *
        (1.6 + Math.sin((9 * index) / pointCount)),
    ),
  );
}

function generateDrivePoints(drive, seed) {
  const random = createRandom(seed, 'points', drive.id);
  const durationMs = Math.max(1, drive.endAt - drive.startAt);
  const road = createRoad(
    getLocation(drive.startAddress),
    getLocation(drive.endAddress),
  );
  const speeds = generateSpeeds(drive, durationMs, random);
  const distanceFractions = getCumulativeFractions(
    speeds.slice(1).map((speed, index) => speed + speeds[index]),
  );
  const powers = generatePowers(
    drive,
    durationMs,
    speeds,
    distanceFractions.map(road.getElevationM),
  );
  const pointCount =
    drive.pointCount ??
    clamp(Math.round(durationMs / DEFAULT_POINT_INTERVAL_MS), 2, 10000);
  let nextPollAt = drive.startAt;
  let isPolled = false;

  return generateTimeFractions(pointCount, random).map(timeFraction => {
    const time = drive.startAt + timeFraction * durationMs;
    const step = timeFraction * (speeds.length - 1);
    const fraction = interpolateAt(distanceFractions, step);
    const { lat, lon } = road.getPosition(fraction);
    isPolled = !isPolled && time >= nextPollAt;
    if (isPolled) {
      nextPollAt += POLL_INTERVAL_MS;
    }
    return {
      time,
      isPolled,
      lat,
      lon,
      speedKmh: Math.round(interpolateAt(speeds, step)),
      powerKw: Math.round(interpolateAt(powers, step)),
      elevationM: Math.round(road.getElevationM(fraction)),
      odometerKm: roundTo(
        drive.startOdometerKm + drive.distanceKm * fraction,
        6,
      ),
      batteryLevel: Math.round(
        interpolate(drive.startBattery, drive.endBattery, fraction),
      ),
      usableBatteryLevel: Math.round(
        interpolate(drive.startUsableBattery, drive.endUsableBattery, fraction),
      ),
      rangeKm: roundTo(
        interpolate(drive.startRangeKm, drive.endRangeKm, fraction),
        2,
      ),
    };
  });
}

module.exports = { generateDrivePoints, getPowerLimitsKw };
