import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import useAppLock from '../hooks/useAppLock';
import useObservable from '../hooks/useObservable';
import { activateServer, chooseCar } from '../store/slices/serversSlice';

/**
 * Opens `link` once the app is unlocked. The car changes only when the link has
 * reached the dashboard's params, so a screen with unsaved changes can refuse it.
 */
export default function DeepLinkHandler({
  link,
  onHandled,
  navigation,
  routes,
}) {
  const dispatch = useDispatch();
  const { status } = useObservable(useAppLock().state);
  const acceptedLink = routes[0].params?.link;

  useEffect(() => {
    if (link && status === 'unlocked') {
      navigation.dispatch(StackActions.popTo('Dashboard', { link }));
      onHandled();
    }
  }, [link, status, navigation, onHandled]);

  useEffect(() => {
    if (acceptedLink) {
      dispatch(chooseCar(acceptedLink));
      dispatch(activateServer(acceptedLink.serverId));
    }
  }, [dispatch, acceptedLink]);

  return null;
}
