import { useCallback, useEffect, useState } from 'react';
import { readServerSecret } from '../services/credentials';
import useRuntime from './useRuntime';

/** Reads `server`'s credential into component state, keeping it out of the query cache. */
export default function useSavedCredential(server) {
  const { keychain } = useRuntime().device;
  const [result, setResult] = useState({
    isLoaded: !server,
    credential: null,
    error: null,
  });

  const loadCredential = useCallback(() => {
    if (server) {
      readServerSecret(keychain, server, 'credential').then(
        credential => setResult({ isLoaded: true, credential, error: null }),
        error => setResult({ isLoaded: false, credential: null, error }),
      );
    }
  }, [keychain, server]);

  useEffect(loadCredential, [loadCredential]);
  return { ...result, loadCredential };
}
