const { DAY_MS, MINUTE_MS, SECOND_MS } = require('../numbers');
const { hasFeature } = require('../settings');

const MILES_PER_KM = 0.62137119223733;
const PSI_PER_BAR = 14.503773800722;
const UNSET_TIME = Date.parse('0001-01-01T00:00:00Z');
const WEEK_MS = 7 * DAY_MS;

/** Formats whole minutes as HH:MM. */
function formatDuration(minutes) {
  const padTwoDigits = value => String(value).padStart(2, '0');
  return `${padTwoDigits(Math.floor(minutes / 60))}:${padTwoDigits(minutes % 60)}`;
}

function createTimeFormatter(timeZone) {
  const zoneFormat = new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName: 'longOffset',
  });
  const offsetsByWeek = new Map();

  function computeOffsetMs(time) {
    const [, sign, hours = 0, minutes = 0, seconds = 0] = zoneFormat
      .format(time)
      .match(/GMT(?:(.)(\d+):(\d+)(?::(\d+))?)?/);
    const totalSeconds = hours * 3600 + minutes * 60 + Number(seconds);
    return (sign === '+' ? 1 : -1) * totalSeconds * SECOND_MS;
  }

  function getWeekOffsetMs(week) {
    if (!offsetsByWeek.has(week)) {
      offsetsByWeek.set(week, computeOffsetMs(week * WEEK_MS));
    }
    return offsetsByWeek.get(week);
  }

  // Intl is slow, so it runs per row only in a week when the offset changes.
  function getOffsetMs(time) {
    const week = Math.floor(time / WEEK_MS);
    const offsetMs = getWeekOffsetMs(week);
    return offsetMs === getWeekOffsetMs(week + 1)
      ? offsetMs
      : computeOffsetMs(time);
  }

  return optionalTime => {
    const time = optionalTime ?? UNSET_TIME;
    const offsetMs = getOffsetMs(time);
    const localTime = new Date(time + offsetMs).toISOString().slice(0, 19);
    if (offsetMs === 0) {
      return `${localTime}Z`;
    }
    const offset = formatDuration(Math.floor(Math.abs(offsetMs) / MINUTE_MS));
    return `${localTime}${offsetMs > 0 ? '+' : '-'}${offset}`;
  };
}

/** Converts SI values and instants as a server with `settings` does. */
function createFormat(settings) {
  const { lengthUnit, temperatureUnit, pressureUnit, timeZone } = settings;
  const convertLength = km => (lengthUnit === 'mi' ? km * MILES_PER_KM : km);
  const serializedRows = new WeakMap();

  const format = {
    units: { unit_of_length: lengthUnit, unit_of_temperature: temperatureUnit },
    hasFeature: feature => hasFeature(settings, feature),
    convertLength,
    convertWholeSpeed: kmh => Math.trunc(convertLength(kmh)),
    convertTemperature: celsius =>
      celsius !== null && temperatureUnit === 'F'
        ? (celsius * 9) / 5 + 32
        : celsius,
    convertPressure: bar => (pressureUnit === 'psi' ? bar * PSI_PER_BAR : bar),
    formatTime: createTimeFormatter(timeZone),
    serializeRow(row, formatRow) {
      if (!serializedRows.has(row)) {
        serializedRows.set(row, JSON.stringify(formatRow(row, format)));
      }
      return serializedRows.get(row);
    },
  };
  return format;
}

module.exports = { createFormat, formatDuration };
