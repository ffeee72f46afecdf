import { max } from 'd3-array';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import useFormatter from '../../hooks/useFormatter';
import useLayoutSize from '../../hooks/useLayoutSize';
import buildValueAxis from './valueAxis';

export const MAX_AXIS_FONT_SCALE = 1.4;
export const AXIS_LABEL_GAP = 8;

const AXIS_CHARACTER_WIDTH = 6.5;
const Y_TICK_SPACING = 44;

/**
 * Builds the y axis for the SI `yDomain` and measures the plot beside it.
 * `plotSize` is null until the view that takes `layoutProps` is mounted.
 */
export default function useChartLayout({
  yDomain: [yMin = 0, yMax = 0],
  yKind,
  height,
}) {
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const [size, layoutProps] = useLayoutSize();
  const width = size?.width;

  return useMemo(() => {
    const characterWidth =
      AXIS_CHARACTER_WIDTH * Math.min(fontScale, MAX_AXIS_FONT_SCALE);
    // CJK characters are about twice as wide as digits.
    const estimateLabelWidth = label =>
      label.replace(/[\u2e80-\uffef]/g, '00').length * characterWidth +
      AXIS_LABEL_GAP;
    const yAxis = buildValueAxis({
      domain: [yMin, yMax],
      kind: yKind,
      tickCount: Math.max(2, Math.round(height / Y_TICK_SPACING)),
      formatter,
    });
    // The minimum of four digits aligns the plots of stacked charts.
    const yLabels = ['0000', ...yAxis.ticks.map(tick => tick.label)];
    const yAxisWidth = max(yLabels, estimateLabelWidth);
    const plotSize =
      width > yAxisWidth ? { width: width - yAxisWidth, height } : null;
    return {
      yAxis,
      yAxisWidth,
      height,
      plotSize,
      estimateLabelWidth,
      layoutProps,
    };
  }, [yMin, yMax, yKind, height, width, fontScale, formatter, layoutProps]);
}
