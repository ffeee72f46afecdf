import { useCallback, useEffect, useState } from 'react';
import { parseCarLink } from '../services/carLink';
import { selectServers } from '../store/slices/serversSlice';
import useRuntime from './useRuntime';

/** Holds the last link to a saved server, as `{ serverId, carId }`, until `clearLink()`. */
export default function useIncomingLink() {
  const { device, store } = useRuntime();
  const [link, setLink] = useState(null);

  useEffect(() => {
    function receiveUrl(url) {
      const carLink = parseCarLink(url);
      const servers = selectServers(store.getState());
      if (servers.some(server => server.id === carLink?.serverId)) {
        setLink(carLink);
      }
    }
    device.links.getInitialUrl().then(receiveUrl);
    return device.links.subscribe(receiveUrl);
  }, [device, store]);

  return { link, clearLink: useCallback(() => setLink(null), []) };
}
