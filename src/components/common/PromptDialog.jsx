import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { Modal, Portal, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLayoutSize from '../../hooks/useLayoutSize';
import ActionButton from './ActionButton';
import Typography from './Typography';

const MAX_WIDTH = 440;
const WIDTH_RATIO = 0.9;
const MIN_VERTICAL_MARGIN = 8;

/** A modal question or small form. Render it only while it is open. */
export default function PromptDialog({
  title,
  message,
  children,
  confirmLabel,
  onConfirm,
  onDismiss,
  isDestructive = false,
  isBusy = false,
  isConfirmDisabled = false,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [viewportSize, onViewportLayout] = useLayoutSize();
  const { width, height } = viewportSize ?? windowSize;
  // In points, because on iOS Paper puts `width` and the maximum sizes on different views.
  const dialogSize = {
    width: Math.min(width * WIDTH_RATIO, MAX_WIDTH),
    maxHeight: height - insets.top - insets.bottom - 2 * MIN_VERTICAL_MARGIN,
  };

  // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={styles.viewport}
          onLayout={onViewportLayout}
        >
          <Modal
            visible
            onDismiss={onDismiss}
            overlayAccessibilityLabel={t('common.close')}
            contentContainerStyle={[
              styles.dialog,
              dialogSize,
              { backgroundColor: colors.card },
            ]}
          >
            {/* The title scrolls too, which leaves room for a field above a landscape keyboard. */}
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Typography role="heading" variant="title">
                {title}
              </Typography>
              {message ? (
                <Typography color="muted">{message}</Typography>
              ) : null}
              {children}
            </ScrollView>
            <View style={styles.actions}>
              <ActionButton
                mode="text"
                label={t('common.cancel')}
                onPress={onDismiss}
              />
              {onConfirm && (
                <ActionButton
                  label={confirmLabel}
                  buttonColor={isDestructive ? colors.error : undefined}
                  loading={isBusy}
                  disabled={isBusy || isConfirmDisabled}
                  onPress={onConfirm}
                />
              )}
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  dialog: { alignSelf: 'center', borderRadius: 24 },
  content: { gap: 12, padding: 24, paddingBottom: 12 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    padding: 16,
  },
});
