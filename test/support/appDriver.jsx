/* eslint-env jest */
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import App from '../../App';
import { writeOwnerData } from '../../src/services/storage/ownerData';
import { buildServer, createTestDevice } from './testDevice';

export const WAIT_OPTIONS = { timeout: 30000 };

const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 240 } },
  persist() {},
};

const measuredElements = new WeakSet();

const resolveNull = async () => null;

export function createAppDevice(overrides) {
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
    system: {
      getElapsedRealtime: async () => 0,
      isDeviceSecure: async () => true,
      setPrivacyScreenEnabled: resolveNull,
    },
    ...overrides,
  });
}

export const renderApp = device => render(<App device={device} />);

/** Renders the app with `logger` saved as its server and `settings` as its saved settings. */
export async function launchWithServer(
  logger,
  { settings = {}, ...deviceOverrides } = {},
) {
  const device = createAppDevice(deviceOverrides);
  const server = buildServer(logger.url);
  await writeOwnerData(device.storage, {
    servers: { list: [server], activeId: server.id },
    settings,
  });
  renderApp(device);
}

/** Charts and maps mount only after a layout event, which the test renderer never sends. */
function sendLayoutEvents() {
  const elements = screen.UNSAFE_root.findAll(
    element =>
      typeof element.type === 'string' &&
      element.props.onLayout !== undefined &&
      !measuredElements.has(element),
  );
  return act(async () => {
    for (const element of elements) {
      measuredElements.add(element);
      element.props.onLayout(LAYOUT_EVENT);
    }
  });
}

/** A string outside Text is an error on a phone, which the test renderer does not report. */
function listStringsOutsideText() {
  const listStrings = node =>
    node.type === 'Text'
      ? []
      : node.children.flatMap(child =>
          typeof child === 'string' ? [child] : listStrings(child),
        );
  return listStrings(screen.UNSAFE_root);
}

/** Waits until the visible screen has loaded, then mounts its charts and maps. */
export async function waitForContent() {
  await waitFor(() => {
    expect(screen.queryAllByRole('progressbar').length).toBe(0);
    expect(screen.queryAllByText(/Loading|Not synced/).length).toBe(0);
  }, WAIT_OPTIONS);
  await sendLayoutEvents();
  expect(listStringsOutsideText()).toEqual([]);
}

/** Presses the first visible element with `role` and `name`. */
export async function pressElement(role, name) {
  const [element] = await screen.findAllByRole(role, { name }, WAIT_OPTIONS);
  await act(async () => {
    fireEvent.press(element);
  });
}

export const pressButton = name => pressElement('button', name);

/** Presses each of `buttonNames` in turn, on screens that have finished loading. */
export async function navigateThrough(...buttonNames) {
  for (const name of buttonNames) {
    await pressButton(name);
    await waitForContent();
  }
}

export const findText = async text =>
  (await screen.findAllByText(text, {}, WAIT_OPTIONS))[0];
