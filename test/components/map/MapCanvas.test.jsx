import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { ThemeProvider } from 'react-native-paper';
import MapCanvas from '../../../src/components/map/MapCanvas';
import { THEMES } from '../../../src/config/theme';
import { FormatterContext } from '../../../src/hooks/useFormatter';
import { RuntimeContext } from '../../../src/hooks/useRuntime';
import createObservable from '../../../src/utils/createObservable';
import matchApproximately from '../../support/matchApproximately';
import { buildFormatter, i18n } from '../buildFormatter';

// Host component names stand in for react-native-maps.
const MAPS = { MapView: 'MapView', Marker: 'Marker', Polyline: 'Polyline' };
const ROUTE = [
  { t: 0, lat: 48, lon: 11, speedKmh: 0 },
  { t: 1000, lat: null, lon: null, speedKmh: 40 },
  { t: 2000, lat: 48.1, lon: 11.2, speedKmh: 90 },
];

function renderMap({
  hasNetwork = true,
  theme = THEMES.light,
  cursor,
  route = ROUTE,
  markers,
  usesGcj02 = false,
} = {}) {
  const session = { connection: createObservable({ hasNetwork, error: null }) };
  const runtime = {
    device: { maps: { ...MAPS, usesGcj02: () => usesGcj02 } },
    sessions: { state: createObservable({ session }) },
  };
  render(
    <RuntimeContext value={runtime}>
      <NavigationContext value={{}}>
        <I18nextProvider i18n={i18n}>
          <FormatterContext value={buildFormatter()}>
            <ThemeProvider theme={theme}>
              <MapCanvas
                title="Trip"
                routes={[route]}
                markers={markers}
                cursor={cursor}
              />
            </ThemeProvider>
          </FormatterContext>
        </I18nextProvider>
      </NavigationContext>
    </RuntimeContext>,
  );
  fireEvent(screen.getByRole('button'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 220 } },
  });
}

test('the provider draws the known positions with a colour each', () => {
  renderMap();
  const { coordinates, strokeColors } =
    screen.UNSAFE_getByType('Polyline').props;
  expect(coordinates).toEqual([
    { latitude: 48, longitude: 11 },
    { latitude: 48.1, longitude: 11.2 },
  ]);
  expect(new Set(strokeColors).size).toBe(2);
});

test("a provider's card leaves drags to the page", () => {
  renderMap();
  expect(screen.UNSAFE_getByType('MapView').props).toMatchObject({
    scrollEnabled: false,
    zoomEnabled: false,
  });
});

test('the provider follows the dark theme', () => {
  renderMap({ theme: THEMES.dark });
  expect(screen.UNSAFE_getByType('MapView').props.userInterfaceStyle).toBe(
    'dark',
  );
});

test('the provider marks the position at the cursor', () => {
  const cursor = createObservable({ x: null });
  renderMap({ cursor });

  act(() => cursor.setState({ x: 1800 }));

  expect(screen.UNSAFE_getByType('Marker').props.coordinate).toEqual({
    latitude: 48.1,
    longitude: 11.2,
  });
});

test('without a network the app draws the route itself', () => {
  renderMap({ hasNetwork: false });
  expect(screen.UNSAFE_queryByType('MapView')).toBeNull();
  expect(
    screen.getByTestId('map-route', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

describe('a position in Beijing', () => {
  const position = { t: 0, lat: 39.915, lon: 116.404, speedKmh: 0 };

  test.each([
    [true, { latitude: 39.9164, longitude: 116.41024 }],
    [false, { latitude: 39.915, longitude: 116.404 }],
  ])('with usesGcj02=%s is drawn at %j', (usesGcj02, coordinate) => {
    renderMap({ route: [position], markers: [position], usesGcj02 });

    const getProps = type => screen.UNSAFE_getByType(type).props;
    const expected = matchApproximately(coordinate);
    expect(getProps('Polyline').coordinates).toEqual([expected]);
    expect(getProps('Marker').coordinate).toEqual(expected);
    expect(getProps('MapView').region).toMatchObject(expected);
  });
});

test('a position in Europe is not shifted on a phone in China', () => {
  renderMap({ usesGcj02: true });
  expect(screen.UNSAFE_getByType('Polyline').props.coordinates[0]).toEqual({
    latitude: 48,
    longitude: 11,
  });
});
