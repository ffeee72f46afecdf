import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Typography from '../common/Typography';

export default function ScaleBar({ width, label }) {
  const { colors } = useTheme();
  return (
    <View testID="map-scale" style={styles.scale}>
      <Typography variant="axis" color="muted" maxFontSizeMultiplier={1.4}>
        {label}
      </Typography>
      <View style={[styles.bar, { width, borderColor: colors.muted }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', left: 12, bottom: 12 },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
