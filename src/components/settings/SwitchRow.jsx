import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../../config/metrics';
import Typography from '../common/Typography';

export default function SwitchRow({ label, value, onChange }) {
  return (
    <View style={styles.row}>
      {/* Extends the touch target. Screen readers and keyboards use the switch. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={styles.label}
        onPress={() => onChange(!value)}
      >
        <Typography>{label}</Typography>
      </Pressable>
      {/* The native Switch ignores aria-label. */}
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: 12,
  },
});
