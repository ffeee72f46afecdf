import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { AppLockContext } from '../../hooks/useAppLock';
import useLockController from '../../hooks/useLockController';
import useObservable from '../../hooks/useObservable';
import LockCover from './LockCover';
import LockScreen from './LockScreen';

/**
 * Mounts its children at the first unlock. After that it only hides them, so the
 * open screen, its scroll position and typed text survive a re-lock.
 */
export default function LockGate({ children }) {
  const lock = useLockController();
  const { status, hasBeenUnlocked } = useObservable(lock.state);
  const isHidden = status !== 'unlocked';

  return (
    <AppLockContext value={lock}>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.content, isHidden && styles.hidden]}
      >
        {/* Dialogs render in this host, so they are hidden with their screen. */}
        {hasBeenUnlocked && <Portal.Host>{children}</Portal.Host>}
      </View>
      {status === 'covered' && <LockCover />}
      {status === 'locked' && <LockScreen />}
    </AppLockContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // Not `display: 'none'`, which discards the layout and with it the scroll positions.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
