import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  BarChart as GiftedBarChart,
  LineChart as GiftedLineChart,
} from 'react-native-gifted-charts';
import { ThemeProvider } from 'react-native-paper';
import BarChart from '../../../src/components/charts/BarChart';
import LineChart from '../../../src/components/charts/LineChart';
import { THEMES } from '../../../src/config/theme';
import { FormatterContext } from '../../../src/hooks/useFormatter';
import { buildFormatter, i18n } from '../buildFormatter';

const POINTS = [
  { x: 10, y: 150 },
  { x: 20, y: 120 },
  { x: 30, y: null },
  { x: 80, y: -5 },
];
const BARS = [
  { label: 'Jan', value: 40 },
  { label: 'Feb', title: 'February', value: -10 },
  { label: 'Mar', value: null },
];

function renderChart(Chart, props) {
  render(
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <FormatterContext value={buildFormatter()}>
          <ThemeProvider theme={THEMES.light}>
            <Chart label="Power" yKind="power" {...props} />
          </ThemeProvider>
        </FormatterContext>
      </I18nextProvider>
    </GestureHandlerRootView>,
  );
}

function renderMeasuredChart(Chart, props) {
  renderChart(Chart, props);
  fireEvent(screen.getByText('kW'), 'layout', {
    nativeEvent: { layout: { width: 320, height: 180 } },
  });
}

function performActions(...actionNames) {
  actionNames.forEach(actionName =>
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );
}

// gifted-charts starts animation timers even when nothing is animated.
beforeEach(() => jest.useFakeTimers());

test('a line chart has a spoken summary', () => {
  renderMeasuredChart(LineChart, {
    xKind: 'percent',
    series: [{ points: POINTS }],
  });
  expect(screen.getByRole('adjustable')).toHaveAccessibleName(
    'Power, chart from 10% to 80%. Lowest −5\u00a0kW, highest 150\u00a0kW.',
  );
});

test('a series has no value inside its gap', () => {
  const series = [
    { label: 'First', points: POINTS },
    { label: 'Second', points: [{ x: 50, y: 70 }] },
  ];
  renderMeasuredChart(LineChart, { xKind: 'percent', series });

  performActions('increment', 'increment', 'increment');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: '50%, First —, Second 70\u00a0kW',
  });
});

test.each([
  [
    'line',
    LineChart,
    GiftedLineChart,
    { xKind: 'percent', series: [{ points: POINTS }] },
    '120\u00a0kW',
  ],
  ['bar', BarChart, GiftedBarChart, { bars: BARS }, '−10\u00a0kW'],
])(
  'moving the cursor does not render the %s series again',
  (_, Chart, Series, props, expectedReadout) => {
    renderMeasuredChart(Chart, props);
    const initialProps = screen.UNSAFE_getByType(Series).props;

    performActions('increment', 'increment');

    expect(screen.getByText(expectedReadout)).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(Series).props).toBe(initialProps);
  },
);

test('a screen reader selects the bar under the cursor', () => {
  const onSelect = jest.fn();
  renderMeasuredChart(BarChart, { bars: BARS, selectedIndex: 0, onSelect });

  performActions('increment', 'activate');

  expect(onSelect.mock.calls).toEqual([[1]]);
});

test.each([
  ['line', LineChart, { series: [{ points: [{ x: 1, y: null }] }] }],
  ['bar', BarChart, { bars: [] }],
])('a %s chart without values says so', (_, Chart, props) => {
  renderChart(Chart, props);
  expect(screen.getByText('No values to show')).toBeOnTheScreen();
});
