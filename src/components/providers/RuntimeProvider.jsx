import { QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { RuntimeContext } from '../../hooks/useRuntime';
import createRuntime from '../../services/createRuntime';
import StartupFailure from './StartupFailure';
import ThemeProvider from './ThemeProvider';

export default function RuntimeProvider({ device, children }) {
  const [runtime, setRuntime] = useState(null);
  const [error, setError] = useState(null);
  const startRuntime = useCallback(() => {
    createRuntime(device).then(setRuntime, setError);
  }, [device]);

  useEffect(startRuntime, [startRuntime]);
  // Android can destroy the activity while the JavaScript runtime keeps running.
  useEffect(() => () => runtime?.close(), [runtime]);

  if (!runtime) {
    return (
      <ThemeProvider>
        {error && (
          <StartupFailure
            error={error}
            storage={device.storage}
            onRetry={startRuntime}
            onError={setError}
          />
        )}
      </ThemeProvider>
    );
  }
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          {children}
        </QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
