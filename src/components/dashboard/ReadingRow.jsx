import { StyleSheet, View } from 'react-native';
import Typography from '../common/Typography';

/** A wrapping row of `readings`, each `{ label, value }` with an element as its value. */
export default function ReadingRow({ readings }) {
  return (
    <View style={styles.row}>
      {readings.map(({ label, value }) => (
        <View key={label} accessible style={styles.reading}>
          {value}
          <Typography variant="caption" color="muted">
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 8 },
  reading: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: 2,
    paddingTop: 2,
    paddingBottom: 6,
  },
});
