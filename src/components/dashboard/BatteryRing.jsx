import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle } from 'react-native-svg';
import useFormatter from '../../hooks/useFormatter';
import Typography from '../common/Typography';

const SIZE = 108;
const STROKE_WIDTH = 11;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

export default function BatteryRing({ level, color }) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  return (
    <View style={styles.ring}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={styles.arc}>
        <Circle {...CIRCLE_PROPS} stroke={colors.tint} />
        {level > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * level) / 100, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <Typography
        variant="headline"
        maxFontSizeMultiplier={1.1}
        style={styles.level}
      >
        {formatter.formatQuantity('percent', level)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  level: { fontSize: 26 },
});
