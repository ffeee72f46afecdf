const { DAY_MS, HOUR_MS, MINUTE_MS, clamp, roundTo } = require('../numbers');
const {
  ERRANDS,
  HOME,
  MARKET,
  OUTINGS,
  RARE_ERRANDS,
  ROAD_TRIPS,
  WORK,
} = require('./locations');
const { getRoadDistanceKm } = require('./roads');

const DRIVES_PER_DAY = { sparse: 0.4, normal: 2.5, dense: 6.6 };
const EARLIEST_START = Date.UTC(2013, 2, 1);
// The reference drive's route and figures are unique among this many drives.
const RECENT_DRIVE_COUNT = 60;
const REFERENCE_DRIVE = { distanceKm: 12, energyKwh: 1.8 };
const SUNDAY = 0;
const SATURDAY = 6;

function planLeg(origin, destination, startAt, random) {
  const distanceKm = roundTo(
    getRoadDistanceKm(origin, destination) * random.generateFloat(0.99, 1.03),
    3,
  );
  const speedKmh =
    Math.min(104, 24 * distanceKm ** 0.29) * random.generateFloat(0.85, 1.12);
  return {
    origin,
    destination,
    distanceKm,
    speedKmh,
    startAt: Math.round(startAt),
    endAt: Math.round(startAt + (distanceKm / speedKmh) * HOUR_MS),
  };
}

function planItinerary(stops, startAt, stopDurationMs, random) {
  let departAt = startAt;
  return stops.slice(1).map((destination, index) => {
    const leg = planLeg(stops[index], destination, departAt, random);
    departAt = leg.endAt + stopDurationMs * random.generateFloat(0.95, 1.05);
    return leg;
  });
}

function planRoadTrip(sundayStartAt, random) {
  const stops = [HOME, ...random.pickItem(ROAD_TRIPS)];
  const outboundAt = sundayStartAt - random.generateFloat(14, 16) * HOUR_MS;
  const returnAt = sundayStartAt + random.generateFloat(11, 14) * HOUR_MS;
  return [
    ...planItinerary(stops, outboundAt, 38 * MINUTE_MS, random),
    ...planItinerary([...stops].reverse(), returnAt, 38 * MINUTE_MS, random),
  ];
}

/** Returns the legs of up to `roundTripCount` round trips that end by `deadline`. */
function planDay({ date, roundTripCount, errands, deadline, random }) {
  const getTime = hour => date.getTime() + hour * HOUR_MS;
  const isWeekend = [SATURDAY, SUNDAY].includes(date.getDay());
  const legs = [];
  let departAt = getTime(random.generateFloat(7, 8.3) + (isWeekend ? 2 : 0));

  for (
    let index = 0;
    index < roundTripCount && departAt < getTime(22.5);
    index++
  ) {
    const slotMs = (getTime(21) - departAt) / (roundTripCount - index);
    let destination = random.pickItem(
      random.generateBoolean(0.15) ? RARE_ERRANDS : errands,
    );
    let stopDurationMs = clamp(
      slotMs / 3,
      6 * MINUTE_MS,
      random.generateFloat(0.4, 1.4) * HOUR_MS,
    );
    if (index === 0 && !isWeekend && random.generateBoolean(0.85)) {
      destination = WORK;
      stopDurationMs = 8.4 * HOUR_MS;
    } else if (index === 0 && isWeekend && random.generateBoolean(0.35)) {
      destination = random.pickItem(OUTINGS);
      stopDurationMs = 3 * HOUR_MS;
    }
    const roundTrip = planItinerary(
      [HOME, destination, HOME],
      departAt,
      stopDurationMs,
      random,
    );
    const { endAt } = roundTrip[1];
    if (endAt > deadline) {
      break;
    }
    legs.push(...roundTrip);
    const pauseMs =
      ((getTime(20) - endAt) / (roundTripCount - index)) *
      random.generateFloat(0.2, 0.7);
    departAt = endAt + Math.max(5 * MINUTE_MS, pauseMs);
  }
  return legs;
}

/** Both legs lie within the last hour, so they are "today" in any zone. */
function planReferenceLegs(now, random) {
  const startAt = now - random.generateFloat(56, 58) * MINUTE_MS;
  const [outbound, inbound] = planItinerary(
    [HOME, MARKET, HOME],
    startAt,
    14 * MINUTE_MS,
    random,
  );
  return [{ ...outbound, ...REFERENCE_DRIVE, isReference: true }, inbound];
}

/** Plans backwards from `now`, in local days. Returns legs, newest first. */
function planLegs({ driveCount, now, density, gapDays }, random) {
  const availableDays = Math.max(1, (now - EARLIEST_START) / DAY_MS - gapDays);
  const drivesPerDay = Math.max(
    DRIVES_PER_DAY[density],
    driveCount / availableDays,
  );
  const referenceLegs = planReferenceLegs(now, random);
  const deadline = referenceLegs[0].startAt - 10 * MINUTE_MS;
  const recentErrands = ERRANDS.filter(errand => errand !== MARKET);
  const legs = referenceLegs.slice(0, driveCount).reverse();
  const date = new Date(now);
  date.setHours(0, 0, 0, 0);
  let dayCount = 0;
  let nextRoadTripDay = random.generateFloat(8, 14);
  let pendingGapDays = gapDays;

  while (legs.length < driveCount) {
    const isRoadTrip = date.getDay() === SUNDAY && dayCount >= nextRoadTripDay;
    const plannedDays = isRoadTrip ? 2 : 1;
    dayCount += plannedDays;
    if (isRoadTrip) {
      legs.push(...planRoadTrip(date.getTime(), random).reverse());
      nextRoadTripDay = dayCount + random.generateFloat(50, 100);
    } else {
      const backlog =
        dayCount * drivesPerDay + referenceLegs.length - legs.length;
      const roundTripCount = Math.floor(
        backlog / 2 + random.generateFloat(0, 0.6),
      );
      const errands =
        legs.length < RECENT_DRIVE_COUNT ? recentErrands : ERRANDS;
      legs.push(
        ...planDay({
          date,
          roundTripCount,
          errands,
          deadline,
          random,
        }).reverse(),
      );
    }
    date.setDate(date.getDate() - plannedDays);
    if (legs.length >= driveCount / 2) {
      date.setDate(date.getDate() - pendingGapDays);
      pendingGapDays = 0;
    }
  }
  return legs.slice(0, driveCount);
}

module.exports = {
  DRIVES_PER_DAY,
  RECENT_DRIVE_COUNT,
  REFERENCE_DRIVE,
  planLegs,
};
