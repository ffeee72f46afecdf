import { buildCostPageUrl } from '../services/servers/teslaMateAddress';
import { MINUTE_MS } from '../utils/time';
import useCachedQuery from './useCachedQuery';
import useSession from './useSession';

/** Returns TeslaMate's cost page for `chargeId`, or null. The owner's address overrides the reported one. */
export default function useCostPageUrl(chargeId) {
  const { client, server } = useSession();
  const reportedUrl = useCachedQuery({
    name: 'teslaMateUrl',
    // The cache reads back only objects.
    fetchData: async options => ({
      url: await client.getTeslaMateUrl(options),
    }),
    staleTime: MINUTE_MS,
    isCacheOnly: Boolean(server.teslaMateUrl),
  }).data?.url;
  return buildCostPageUrl(server.teslaMateUrl ?? reportedUrl, chargeId);
}
