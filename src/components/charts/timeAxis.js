import dayjs from 'dayjs';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/time';

// Ticks are counted from the start of `parentUnit`, which keeps them round.
const TIME_UNITS = [
  {
    unit: 'minute',
    parentUnit: 'hour',
    unitMs: MINUTE_MS,
    steps: [1, 2, 5, 10, 15, 30],
    dateStyle: 'time',
  },
  {
    unit: 'hour',
    parentUnit: 'day',
    unitMs: HOUR_MS,
    steps: [1, 2, 3, 6, 12],
    dateStyle: 'time',
  },
  {
    unit: 'day',
    parentUnit: 'month',
    unitMs: DAY_MS,
    steps: [1, 2, 7, 14],
    dateStyle: 'dayMonth',
  },
  {
    unit: 'month',
    parentUnit: 'year',
    unitMs: 31 * DAY_MS,
    steps: [1, 2, 3, 6],
    dateStyle: 'shortMonthYear',
  },
  {
    unit: 'year',
    parentUnit: 'year',
    unitMs: 366 * DAY_MS,
    steps: [1, 2, 5, 20],
    dateStyle: 'year',
  },
];

const INTERVALS = TIME_UNITS.flatMap(({ steps, ...timeUnit }) =>
  steps.map(step => ({ ...timeUnit, step })),
);

/** The counterpart of buildValueAxis for timestamps, with ticks at round local times. */
export default function buildTimeAxis({ domain, tickCount, formatter }) {
  const from = domain[0];
  // A span of one minute always holds a tick.
  const to = Math.max(domain[1], from + MINUTE_MS);
  const getRatio = timestamp => (timestamp - from) / (to - from);
  const { unit, parentUnit, step, dateStyle } =
    INTERVALS.find(
      interval => interval.step * interval.unitMs * tickCount >= to - from,
    ) ?? INTERVALS.at(-1);

  const ticks = [];
  let date = dayjs(from).startOf(parentUnit);
  while (date.valueOf() <= to) {
    if (date.valueOf() >= from) {
      ticks.push({
        ratio: getRatio(date.valueOf()),
        label: formatter.formatDate(dateStyle, date.valueOf()),
      });
    }
    date = date.add(step, unit);
  }
  return { unit: '', ticks, getRatio };
}
