import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';

/** Paper's button at the app's size. `mode` is 'contained', 'contained-tonal' or 'text'. */
export default function ActionButton({
  label,
  mode = 'contained',
  style,
  ...buttonProps
}) {
  return (
    <Button
      mode={mode}
      maxFontSizeMultiplier={1.5}
      style={[styles.button, style]}
      contentStyle={styles.content}
      {...buttonProps}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: 12 },
  content: { minHeight: 48 },
});
