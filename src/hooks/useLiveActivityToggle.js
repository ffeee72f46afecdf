import { useMutation } from '@tanstack/react-query';
import { updateSettings } from '../store/slices/settingsSlice';
import useRuntime from './useRuntime';

/** A mutation of the live activity setting. Its result is 'changed' or 'denied'. */
export default function useLiveActivityToggle() {
  const { device, store } = useRuntime();
  return useMutation({
    async mutationFn(liveActivity) {
      if (
        liveActivity &&
        !(await device.extensions.requestActivityPermission())
      ) {
        return 'denied';
      }
      store.dispatch(updateSettings({ liveActivity }));
      return 'changed';
    },
  });
}
