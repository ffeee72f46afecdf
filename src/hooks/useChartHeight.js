import { useWindowDimensions } from 'react-native';
import { SPLIT_VIEW_MIN_WIDTH } from '../config/metrics';

const NARROW_CHART_HEIGHT = 132;
const WIDE_CHART_HEIGHT = 208;

/** Returns the plot height of a screen's main chart. */
export default function useChartHeight() {
  const { width } = useWindowDimensions();
  return width < SPLIT_VIEW_MIN_WIDTH ? NARROW_CHART_HEIGHT : WIDE_CHART_HEIGHT;
}
