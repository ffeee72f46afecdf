import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Profiler } from 'react';
import { RefreshControl } from 'react-native';
import App from '../App';
import { startLogger } from '../dev/logger/startLogger';
import { TILES } from '../src/components/dashboard/tileTable';
import { MINUTE_MS } from '../src/utils/time';
import { createTestDevice } from './support/testDevice';

// Local noon, so that no test crosses midnight.
const NOW = new Date(2027, 0, 20, 12).getTime();
const WAIT_OPTIONS = { timeout: 30000 };
// The first test transforms each screen as it is required.
const TEST_TIMEOUT_MS = 240000;

let logger;

const setClock = timestamp =>
  jest.spyOn(Date, 'now').mockReturnValue(timestamp);

function createAppDevice() {
  const resolveNull = async () => null;
  return createTestDevice({
    extensions: {
      clearGlance: resolveNull,
      enableBackgroundRefresh: resolveNull,
      endActivity: resolveNull,
      getActivityKey: resolveNull,
      publishGlance: resolveNull,
    },
    // The React Native build of axios has no Node adapter, and Node has no XMLHttpRequest.
    httpAdapter: 'fetch',
    links: { getInitialUrl: resolveNull, subscribe: () => () => {} },
    maps: null,
    system: { setPrivacyScreenEnabled: resolveNull },
  });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }, WAIT_OPTIONS));
}

async function launchWithAllTiles() {
  render(<App device={createAppDevice()} />);
  await pressButton('Add server');
  fireEvent.changeText(
    await screen.findByLabelText('Name', {}, WAIT_OPTIONS),
    'Garage',
  );
  fireEvent.changeText(screen.getByLabelText('Server URL'), logger.url);
  await pressButton('Save');
  await pressButton('Edit');
  screen
    .getAllByRole('button', { name: /^Show / })
    .forEach(button => fireEvent.press(button));
  await pressButton('Save');
  await screen.findByText(/^Last drive/, {}, WAIT_OPTIONS);
  await waitFor(
    () => expect(screen.queryAllByText(/Loading|Not synced/).length).toBe(0),
    WAIT_OPTIONS,
  );
}

/** Reads the status again and syncs the history. */
async function refreshDashboard() {
  const isRefreshing = () =>
    screen.UNSAFE_getByType(RefreshControl).props.refreshing;
  // Requests are held until the refresh is visible, so that its end can be awaited.
  const heldRequests = [];
  logger.setInterceptor((request, response, next) => {
    heldRequests.push(next);
  });
  await pressButton('Refresh');
  await waitFor(() => expect(isRefreshing()).toBe(true), WAIT_OPTIONS);
  logger.setInterceptor(null);
  heldRequests.forEach(resumeRequest => resumeRequest());
  await waitFor(() => expect(isRefreshing()).toBe(false), WAIT_OPTIONS);
}

/** Returns a Set that collects the type of each tile in which anything renders. */
function recordTileRenders() {
  const renderedTypes = new Set();
  for (const [type, tile] of Object.entries(TILES)) {
    const { Component } = tile;
    jest.spyOn(tile, 'Component').mockImplementation(props => (
      <Profiler id={type} onRender={() => renderedTypes.add(type)}>
        <Component {...props} />
      </Profiler>
    ));
  }
  return renderedTypes;
}

beforeEach(async () => {
  setClock(NOW);
  logger = await startLogger({ auth: 'none', driveCount: 20, now: NOW });
});

afterEach(async () => {
  await logger.close();
  jest.restoreAllMocks();
});

test(
  'adding a server leads to a dashboard that can show every tile',
  async () => {
    logger.setStatus(1, { batteryLevel: 61 });
    await launchWithAllTiles();

    expect(screen.getAllByTestId('tile')).toHaveLength(13);
    expect(screen.getByText('61%')).toBeOnTheScreen();
  },
  TEST_TIMEOUT_MS,
);

test(
  'an unchanged status and history render no tile again',
  async () => {
    const renderedTypes = recordTileRenders();
    await launchWithAllTiles();
    await refreshDashboard();
    expect(renderedTypes.size).toBe(13);

    renderedTypes.clear();
    // A new minute also updates the server's last sync time in the store.
    setClock(NOW + 2 * MINUTE_MS);
    await refreshDashboard();
    await refreshDashboard();

    expect([...renderedTypes]).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
