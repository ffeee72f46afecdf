import { range } from 'd3-array';
import { useTheme } from 'react-native-paper';
import { Circle, G, Path } from 'react-native-svg';

const RING_COUNT = 3;

/**
 * Grid lines through `origin`, one scale bar (`spacing`) apart, and with
 * `hasRings` distance rings around it at the same interval.
 */
export default function MapGrid({ size, origin, spacing, hasRings }) {
  const { colors } = useTheme();
  const pathData = [
    ...range(origin.x % spacing, size.width, spacing).map(
      x => `M${x.toFixed(1)} 0V${size.height}`,
    ),
    ...range(origin.y % spacing, size.height, spacing).map(
      y => `M0 ${y.toFixed(1)}H${size.width}`,
    ),
  ].join('');
  return (
    <G stroke={colors.primary}>
      <Path d={pathData} strokeOpacity={0.09} />
      {hasRings &&
        range(1, RING_COUNT + 1).map(ringNumber => (
          <Circle
            key={ringNumber}
            cx={origin.x}
            cy={origin.y}
            r={ringNumber * spacing}
            fill={colors.primary}
            fillOpacity={0.035}
            strokeOpacity={0.3 / ringNumber}
          />
        ))}
    </G>
  );
}
