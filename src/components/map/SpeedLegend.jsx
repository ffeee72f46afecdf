import { StyleSheet, View } from 'react-native';
import useFormatter from '../../hooks/useFormatter';
import Panel from '../common/Panel';
import Typography from '../common/Typography';

export default function SpeedLegend({ speedScale }) {
  const { formatNumber, formatQuantity } = useFormatter();
  return (
    <Panel aria-hidden style={styles.legend}>
      <Typography variant="axis" maxFontSizeMultiplier={1.2}>
        {formatNumber(0)}
      </Typography>
      <View style={styles.ramp}>
        {speedScale.shades.map(shade => (
          <View
            key={shade}
            style={[styles.shade, { backgroundColor: shade }]}
          />
        ))}
      </View>
      <Typography variant="axis" maxFontSizeMultiplier={1.2}>
        {formatQuantity('speed', speedScale.maxSpeedKmh)}
      </Typography>
    </Panel>
  );
}

const styles = StyleSheet.create({
  // The bottom corners hold the map provider's logo and legal link.
  legend: {
    position: 'absolute',
    top: 12,
    left: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
    pointerEvents: 'none',
  },
  ramp: { flexDirection: 'row', borderRadius: 2, overflow: 'hidden' },
  shade: { width: 3, height: 4 },
});
