import { BackHandler, Modal, Platform } from 'react-native';

/**
 * Keeps the back button and a hardware keyboard from reaching the hidden screens.
 * iOS skips transparent views by itself, and cannot present a Modal over a share sheet.
 */
export default function LockWindow({ label, children }) {
  if (Platform.OS === 'ios') {
    return children;
  }
  return (
    <Modal
      aria-label={label}
      navigationBarTranslucent
      statusBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}
