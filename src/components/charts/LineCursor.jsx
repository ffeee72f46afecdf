import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useLineReading from './useLineReading';

const DOT_SIZE = 12;

export default function LineCursor({ model, cursor }) {
  const { colors } = useTheme();
  const reading = useLineReading(model, cursor);
  if (!reading) {
    return null;
  }
  const { plot, series } = model;
  const transform = [{ translateX: plot.projectX(reading.x) }];
  return (
    <View style={[styles.line, { backgroundColor: colors.muted, transform }]}>
      {reading.entries.map(
        ({ point }, index) =>
          point && (
            <View
              key={index}
              style={[
                styles.dot,
                {
                  backgroundColor: colors[series[index].color ?? 'primary'],
                  borderColor: colors.card,
                  transform: [{ translateY: plot.projectPoint(point).y }],
                },
              ]}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, left: -0.5, width: 1 },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    left: (1 - DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
  },
});
