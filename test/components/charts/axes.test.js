import buildTimeAxis from '../../../src/components/charts/timeAxis';
import buildValueAxis from '../../../src/components/charts/valueAxis';
import { buildFormatter } from '../buildFormatter';

const getLabels = axis => axis.ticks.map(tick => tick.label);

test.each([
  ['speed', [0, 128], { distanceUnit: 'mi' }, ['0', '20', '40', '60', '80']],
  ['temperature', [0, 20], { tempUnit: 'F' }, ['30', '40', '50', '60', '70']],
  ['power', [-18, 37], {}, ['−20', '0', '20', '40']],
  ['money', [0, 0.28], {}, ['0.0', '0.1', '0.2', '0.3']],
  ['percent', [73, 74], {}, ['73', '74']],
  ['percent', [60, 60], {}, ['59', '60', '61']],
  ['count', [0, 0], {}, ['0', '1']],
])('%s over %j with %j has round ticks', (kind, domain, settings, expected) => {
  const axis = buildValueAxis({
    domain,
    kind,
    tickCount: 3,
    formatter: buildFormatter(settings),
  });
  expect(getLabels(axis)).toEqual(expected);
});

test.each([
  ['2024-06-05T10:02', '2024-06-05T10:17', ['10:05', '10:10', '10:15']],
  ['2024-06-05T10:02:10', '2024-06-05T10:02:10', ['10:03']],
  ['2024-06-05T22:40', '2024-06-06T05:10', ['00:00', '02:00', '04:00']],
  ['2021-03-09T12:00', '2024-06-05T12:00', ['2022', '2023', '2024']],
])(
  'time from %s to %s has ticks at round local times',
  (from, to, expected) => {
    const domain = [Date.parse(from), Date.parse(to)];
    expect(
      getLabels(
        buildTimeAxis({ domain, tickCount: 4, formatter: buildFormatter() }),
      ),
    ).toEqual(expected);
  },
);
