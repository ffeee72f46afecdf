import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import ActionButton from './ActionButton';
import ModalWindow from './ModalWindow';
import Panel from './Panel';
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

  // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <ModalWindow label={title} onDismiss={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <SafeAreaView style={styles.viewport}>
          <Panel style={[styles.dialog, { borderColor: colors.tint }]}>
            {/* The title scrolls too, which leaves room for a field above a landscape keyboard. */}
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Typography
                role="heading"
                variant="title"
                maxFontSizeMultiplier={1.6}
              >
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
          </Panel>
          {/* Takes taps outside the panel. Screen readers and keyboards use Cancel. */}
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={onDismiss}
          />
        </SafeAreaView>
      </KeyboardAvoidingView>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  dialog: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    padding: 0,
    borderWidth: 1,
    borderRadius: 24,
  },
  content: { gap: 12, padding: 24, paddingBottom: 12 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    padding: 24,
    paddingTop: 12,
    paddingBottom: 20,
  },
});
