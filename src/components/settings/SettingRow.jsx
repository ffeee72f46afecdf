import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../config/metrics';
import Typography from '../common/Typography';

/** A label with its control or value, which wraps below it when the row is too narrow. */
export default function SettingRow({ label, children }) {
  return (
    <View style={styles.row}>
      <Typography style={styles.label}>{label}</Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 12,
    minHeight: MIN_TOUCH_SIZE,
  },
  label: { flexGrow: 1, flexShrink: 1, paddingVertical: 8 },
});
