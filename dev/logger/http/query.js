const dayjs = require('dayjs');
const timezone = require('dayjs/plugin/timezone');
const utc = require('dayjs/plugin/utc');

dayjs.extend(utc);
dayjs.extend(timezone);

const DATE_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(?:\.\d+)?(Z|[+-]\d\d:\d\d)?$/;

/** As on the real server, text that is not an integer reads as 0. */
function parseInteger(text) {
  return /^-?\d+$/.test(text) ? Number(text) : 0;
}

/** Returns epoch ms without the fraction of a second, or NaN if invalid. */
function parseDate(text, timeZone) {
  const match = DATE_PATTERN.exec(text);
  if (!match) {
    return NaN;
  }
  const [, day, time, offset] = match;
  return offset
    ? Date.parse(`${day}T${time}${offset}`)
    : dayjs.tz(`${day}T${time}`, timeZone).valueOf();
}

/** Returns a row predicate, or null when a date is invalid. */
function createDateFilter({ startDate, endDate }, { format, settings }) {
  if (!format.hasFeature('dateFilter')) {
    return () => true;
  }
  const startAt = startDate
    ? parseDate(startDate, settings.timeZone)
    : -Infinity;
  const endAt = endDate ? parseDate(endDate, settings.timeZone) : Infinity;
  if (Number.isNaN(startAt) || Number.isNaN(endAt)) {
    return null;
  }
  return row => row.startAt >= startAt && row.endAt <= endAt;
}

/** Matches as SQL's ILIKE does: case-insensitive, with % and _ as wildcards. */
function createLocationFilter({ location }, format, addressKeys) {
  if (!location || !format.hasFeature('locationFilter')) {
    return () => true;
  }
  const source = String(location)
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
    .replace(/%+/g, '.*')
    .replace(/_/g, '.');
  const pattern = new RegExp(source, 'iu');
  return row => addressKeys.some(key => pattern.test(row[key]));
}

function createDistanceFilter({ minDistance, maxDistance }, format) {
  if (!format.hasFeature('distanceFilter')) {
    return () => true;
  }
  const minimum = Number(minDistance) || -Infinity;
  const maximum = Number(maxDistance) || Infinity;
  return ({ distanceKm }) =>
    format.convertLength(distanceKm) >= minimum &&
    format.convertLength(distanceKm) <= maximum;
}

/** Pages `rows` (oldest first) from the newest. A negative `show` gives null. */
function selectPage(rows, { page = '1', show = '100' }) {
  const pageSize = parseInteger(show);
  if (pageSize < 0) {
    return null;
  }
  const offset = Math.max(0, parseInteger(page) - 1) * pageSize;
  return rows.toReversed().slice(offset, offset + pageSize);
}

module.exports = {
  createDateFilter,
  createDistanceFilter,
  createLocationFilter,
  parseInteger,
  selectPage,
};
