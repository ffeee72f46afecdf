import { useMutation, useQuery } from '@tanstack/react-query';
import { deleteCache } from '../services/storage/cache';
import measureCacheBytes from '../services/storage/measureCacheBytes';
import useRuntime from './useRuntime';
import useSession from './useSession';

/** Returns the query of the cache's `size` in bytes, and the mutation that deletes it. */
export default function useCacheControl() {
  const { device, sessions } = useRuntime();
  const session = useSession();
  // Deleting opens a new session, whose key starts a new measurement.
  const size = useQuery({
    queryKey: [session.key, 'cacheSize'],
    queryFn: () => measureCacheBytes(device.storage),
  });
  const deletion = useMutation({
    mutationFn: () =>
      sessions.runWithoutSession(() => deleteCache(device.storage)),
  });
  return { size, deletion };
}
