import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { PLOT_BLEED } from './giftedLayout';

const DENSE_DOT_COUNT = 100;

/** Draws pixel `vertices` as one path, where gifted-charts would mount a view for each. */
export default function DotSeries({ vertices, size, color }) {
  const isDense = vertices.length > DENSE_DOT_COUNT;
  const pathData = vertices
    .map(
      ({ x, y }) =>
        `M${(x + PLOT_BLEED).toFixed(1)} ${(y + PLOT_BLEED).toFixed(1)}h0.1`,
    )
    .join('');
  return (
    <Svg
      width={size.width + 2 * PLOT_BLEED}
      height={size.height + 2 * PLOT_BLEED}
      style={styles.layer}
    >
      <Path
        d={pathData}
        stroke={color}
        strokeWidth={isDense ? 4 : 6}
        strokeOpacity={isDense ? 0.5 : 0.9}
        strokeLinecap="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: -PLOT_BLEED, left: -PLOT_BLEED },
});
