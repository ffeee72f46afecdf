import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';
import useAnnouncement from '../../hooks/useAnnouncement';
import { MIN_TOUCH_SIZE } from '../../config/metrics';
import Typography from './Typography';

// Above this font scale, Paper clips the top of its floating label.
const MAX_FLOATING_LABEL_SCALE = 1.15;

/** A text input bound to react-hook-form. Schema messages are translation keys. */
export default function FormField({
  control,
  name,
  label,
  hint,
  isSecret = false,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  const hasFloatingLabel =
    useWindowDimensions().fontScale <= MAX_FLOATING_LABEL_SCALE;
  const { error } = fieldState;
  const helperText = error ? t(error.message) : hint;
  useAnnouncement(error && `${label}. ${helperText}`);

  const revealButton = isSecret && (
    <TextInput.Icon
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      accessibilityLabel={t(
        isRevealed ? 'common.hideSecret' : 'common.showSecret',
      )}
      style={styles.revealButton}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );

  return (
    <View>
      {!hasFloatingLabel && (
        <Typography
          aria-hidden
          variant="label"
          color={error ? 'error' : 'text'}
          style={styles.label}
        >
          {label}
        </Typography>
      )}
      <TextInput
        ref={field.ref}
        mode="outlined"
        label={hasFloatingLabel ? label : undefined}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        error={Boolean(error)}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoCorrect={false}
        secureTextEntry={isSecret && !isRevealed}
        right={revealButton}
        style={{ backgroundColor: colors.card }}
        outlineStyle={styles.outline}
        {...inputProps}
      />
      {helperText ? (
        <Typography
          role={error && 'alert'}
          variant="caption"
          color={error ? 'error' : 'muted'}
          style={styles.helper}
        >
          {helperText}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  revealButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  outline: { borderRadius: 12 },
  label: { paddingHorizontal: 4, paddingBottom: 4 },
  helper: { paddingHorizontal: 4, paddingTop: 4 },
});
