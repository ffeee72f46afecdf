import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Dialog, Portal, useTheme } from 'react-native-paper';
import ActionButton from './ActionButton';
import Typography from './Typography';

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
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={styles.viewport}
        >
          <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
            <Typography role="heading" variant="title" style={styles.title}>
              {title}
            </Typography>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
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
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 440,
    maxHeight: '85%',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: 24,
  },
  title: { paddingHorizontal: 24 },
  content: { gap: 12, paddingHorizontal: 24, paddingVertical: 12 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    padding: 16,
  },
});
