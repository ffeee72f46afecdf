import { Modal, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import useAppLock from '../../hooks/useAppLock';
import useObservable from '../../hooks/useObservable';

/**
 * Shows its children above the screen and confines keyboard and screen reader focus
 * to them. iOS gets a Portal, because a closing Modal dismisses the share sheet above it.
 */
export default function ModalWindow({ label, onDismiss, children }) {
  const { status } = useObservable(useAppLock().state);

  if (Platform.OS === 'ios') {
    return (
      <Portal>
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onDismiss}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
      </Portal>
    );
  }
  return (
    <Modal
      aria-label={label}
      transparent
      navigationBarTranslucent
      statusBarTranslucent
      // A Modal is a separate window, which LockGate cannot hide.
      visible={status === 'unlocked'}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
