import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { AppLockContext } from '../../src/hooks/useAppLock';
import useFileExport from '../../src/hooks/useFileExport';
import { RuntimeContext } from '../../src/hooks/useRuntime';
import createAppLock from '../../src/services/lock/appLock';

const FILE = { name: 'drives.csv', mimeType: 'text/csv', text: 'Home' };

let lock;
let shareFile;
let hook;

const runAndSettle = action =>
  act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(1000);
  });

beforeEach(async () => {
  jest.useFakeTimers();
  shareFile = jest.fn(async () => {});
  const device = {
    share: { shareFile },
    system: {
      isDeviceSecure: async () => true,
      confirmDeviceCredential: async () => true,
      getElapsedRealtime: async () => 0,
    },
  };
  const store = { getState: () => ({ settings: { biometricLock: true } }) };
  lock = createAppLock({ device, store, labels: {} });
  lock.state.setState({ status: 'locked' });
  await lock.setForeground(true);
  const queryClient = new QueryClient();
  const wrapper = ({ children }) => (
    <RuntimeContext value={{ device }}>
      <AppLockContext value={lock}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </AppLockContext>
    </RuntimeContext>
  );
  hook = renderHook(
    () => useFileExport(async () => ({ file: FILE, isComplete: true })),
    { wrapper },
  );
  await runAndSettle(hook.result.current.startExport);
});

afterEach(() => jest.useRealTimers());

describe('an export that finishes behind the lock', () => {
  test('does not open the share sheet', () => {
    expect(shareFile).not.toHaveBeenCalled();
  });

  test('is shared after the unlock', async () => {
    await runAndSettle(lock.unlockWithPasscode);
    expect(shareFile.mock.calls).toEqual([[FILE]]);
  });

  test('is dropped when its screen has closed', async () => {
    hook.unmount();
    await runAndSettle(lock.unlockWithPasscode);
    expect(shareFile).not.toHaveBeenCalled();
  });
});
