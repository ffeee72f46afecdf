import {
  act,
  cleanup,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo, RefreshControl } from 'react-native';
import { startLogger } from '../dev/logger/startLogger';
import { COST_WRITE_TOKEN } from '../dev/testLogins';
import { TILES } from '../src/components/dashboard/tileTable';
import { buildBackupFile } from '../src/services/logbook/backup';
import { createCarLogbook } from '../src/services/logbook/carLogbook';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/utils/time';
import {
  WAIT_OPTIONS,
  createAppDevice,
  findText,
  launchWithServer,
  navigateThrough,
  pressButton,
  pressElement,
  renderApp,
  waitForContent,
} from './support/appDriver';
import { recordConsoleMessages } from './support/consoleRecorder';

// Local noon, so that no test crosses midnight.
const NOW = new Date(2027, 0, 20, 12).getTime();

// A screen is transformed in the first test that opens it.
jest.setTimeout(240000);

let logger;
let consoleMessages;

/** The clock keeps running, because Animated measures its durations with Date.now. */
function setClock(timestamp) {
  const offsetMs = timestamp - new Date().getTime();
  jest
    .spyOn(Date, 'now')
    .mockImplementation(() => new Date().getTime() + offsetMs);
}

/** An animation in progress would otherwise request frames until the real clock reaches NOW. */
async function finishAnimations() {
  setClock(NOW + DAY_MS);
  await new Promise(resolve => setTimeout(resolve, 100));
}

const getRefreshControl = () => screen.UNSAFE_getByType(RefreshControl);

async function launchDashboard(deviceOverrides) {
  await launchWithServer(logger, deviceOverrides);
  await findText(/^Last drive/);
  await waitForContent();
}

async function launchWithAllTiles() {
  renderApp(createAppDevice());
  await pressButton('Add server');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Garage');
  fireEvent.changeText(screen.getByLabelText('Server URL'), logger.url);
  await pressButton('Save');
  await pressButton('Edit');
  screen
    .getAllByRole('button', { name: /^Show / })
    .forEach(button => fireEvent.press(button));
  await pressButton('Save');
  await findText(/^Last drive/);
  await waitForContent();
}

/** Reads the status again and syncs the history. */
async function refreshDashboard() {
  const isRefreshing = () =>
    screen.getByLabelText('Refresh').props.accessibilityState.busy;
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

// Real responses and timers update the app between act() calls. With this flag
// set, React logs an error for each such update, depending on its timing.
beforeAll(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

beforeEach(async () => {
  setClock(NOW);
  consoleMessages = recordConsoleMessages();
  logger = await startLogger({ costWrite: true, driveCount: 45, now: NOW });
});

afterEach(async () => {
  cleanup();
  await logger.close();
  await finishAnimations();
  jest.restoreAllMocks();
  expect(consoleMessages).toEqual([]);
});

test('adding a server leads to a dashboard that can show every tile', async () => {
  logger.setStatus(1, { batteryLevel: 61 });
  await launchWithAllTiles();

  expect(screen.getAllByTestId('tile')).toHaveLength(13);
  expect(screen.getByText('61%')).toBeOnTheScreen();
});

test('an unchanged status and history render no tile again', async () => {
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
});

test('a pull shows the spinner within its own event, until the refresh ends', async () => {
  await launchDashboard();

  act(() => {
    getRefreshControl().props.onRefresh();
  });

  expect(getRefreshControl().props.refreshing).toBe(true);
  await waitFor(
    () => expect(getRefreshControl().props.refreshing).toBe(false),
    WAIT_OPTIONS,
  );
});

test('a field error is announced to the screen reader', async () => {
  renderApp(createAppDevice());
  await navigateThrough('Add server', 'Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Name. Fill in this field.',
  );
});

describe('mounts without a console error:', () => {
  /** Opens a screen or dialog with `buttonName`, expects `expectedText` in it, and closes it. */
  async function checkView(buttonName, expectedText, closeButtonName) {
    await navigateThrough(buttonName);
    expect(await findText(expectedText)).toBeOnTheScreen();
    await pressButton(closeButtonName);
  }

  const checkScreen = (buttonName, expectedText) =>
    checkView(buttonName, expectedText, 'Back');
  const checkDialog = (buttonName, expectedText) =>
    checkView(buttonName, expectedText, 'Cancel');

  test('the car picker and the servers', async () => {
    await launchDashboard();
    await pressButton('Car');
    expect(screen.getByRole('button', { name: 'Car' })).toBeExpanded();
    await navigateThrough('Switch server', 'Manage servers');
    await checkDialog('Delete Garage', 'Delete Garage?');
    await navigateThrough('Edit Garage', 'Test connection');
    expect(await findText('1 car found')).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('Name'), 'Barn');
    await checkDialog('Back', 'Discard your changes?');
  });

  test('the settings', async () => {
    const logbook = { ...createCarLogbook(), notes: { [NOW]: 'Toll' } };
    const backup = buildBackupFile([
      { serverName: 'Garage', carId: 1, carName: 'Pebble', logbook },
    ]);
    await launchDashboard();
    await navigateThrough('Settings');
    await checkDialog('Clear cache', 'Clear the cache?');
    await navigateThrough('Restore backup');
    fireEvent.changeText(screen.getByLabelText('Backup text'), backup.text);
    await checkDialog('Continue', 'Pebble · Garage');
  });

  test('the lock screen', async () => {
    await launchWithServer(logger, {
      settings: { biometricLock: true },
      biometrics: {
        isAvailable: async () => true,
        confirmIdentity: async () => false,
      },
    });
    expect(await findText('Joulebook is locked')).toBeOnTheScreen();
  });

  test('the drive list', async () => {
    // The export dialog is open for as long as the share sheet.
    let closeShareSheet;
    const shareSheetClosed = new Promise(resolve => {
      closeShareSheet = resolve;
    });
    await launchDashboard({ share: { shareFile: () => shareSheetClosed } });
    // During the first sync the list gets a short page, and nothing here scrolls to the next.
    await refreshDashboard();
    await navigateThrough('Drives');
    await checkView('Tag drives', '0 drives selected', 'Stop tagging');
    await navigateThrough('All dates');
    await checkView('Choose from a calendar', 'First day', 'Apply');
    await pressButton('Export CSV');
    expect(await findText('Export drives')).toBeOnTheScreen();
    await act(async () => closeShareSheet());
  });

  test('a drive', async () => {
    await launchDashboard();
    await navigateThrough(/Last drive/);
    expect(
      screen.getByRole('adjustable', { name: /^Speed/ }),
    ).toBeOnTheScreen();
    await checkDialog('Add note', 'Save');
    await checkDialog('Add route rule', 'Save');
    await navigateThrough(/^Open map/);
    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });

  test('the charge list and a charge', async () => {
    logger.addCharge(1, {
      startAt: NOW - HOUR_MS,
      durationMin: 20,
      addedKwh: 30,
      type: 'DC',
      address: 'Harbour',
      cost: null,
    });
    await launchDashboard();
    await navigateThrough('Charges', /Harbour/);
    await checkDialog('Compare', 'Compare with');
    await checkDialog('Estimate from a price', 'Price at Harbour');
    await navigateThrough('Edit cost');
    fireEvent.changeText(
      screen.getByLabelText('Write token'),
      COST_WRITE_TOKEN,
    );
    await checkDialog('Save', 'Enter 0 for a free charge.');
  });

  test('the statistics and insights', async () => {
    await launchDashboard();
    await navigateThrough('Statistics');
    await checkScreen(/Efficiency and range/, 'Best efficiency');
    await checkScreen(/Parked drain/, 'Worst stops');
    await checkScreen(/AC and DC/, 'Places by energy');
    await checkScreen(/Places and records/, 'Longest drive');
    await checkScreen(/Software history/, 'Latest version');
    await navigateThrough(/Battery health/);
    await checkDialog('Enter capacity when new', 'Capacity when new');
  });

  test('the logbook and a trip', async () => {
    for (const hoursAgo of [11, 9]) {
      logger.addDrive(1, {
        startAt: NOW - hoursAgo * HOUR_MS,
        distanceKm: 200,
        durationMin: 90,
      });
    }
    logger.addCharge(1, {
      startAt: NOW - 9.4 * HOUR_MS,
      durationMin: 20,
      addedKwh: 30,
      type: 'DC',
    });
    await launchDashboard();
    await navigateThrough('Logbook');
    await checkView(/choose another day/, 'Day', 'Apply');
    await pressElement('tab', 'Tags');
    expect(await findText('Distance by tag')).toBeOnTheScreen();
    await pressElement('tab', 'Prices');
    expect(await findText('Set a price for a place')).toBeOnTheScreen();
    await pressElement('tab', 'Trips');
    await navigateThrough(/→/);
    await checkDialog('Rename', 'Name this trip');
  });
});
