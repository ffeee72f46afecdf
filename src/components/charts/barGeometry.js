import { max } from 'd3-array';

const BAR_FILL_RATIO = 0.68;
const MAX_BAR_WIDTH = 48;
const MAX_BAR_RADIUS = 4;
const MIN_BAR_HEIGHT = 2;

/** Returns the pixel geometry of `bars`. A height is negative below the baseline. */
export default function buildBarGeometry(
  bars,
  { plotSize, yAxis, estimateLabelWidth },
) {
  const slotWidth = plotSize.width / bars.length;
  const barWidth = Math.min(slotWidth * BAR_FILL_RATIO, MAX_BAR_WIDTH);
  const labelStride = Math.ceil(
    max(bars, bar => estimateLabelWidth(bar.label)) / slotWidth,
  );

  function calculateHeight({ value }) {
    if (!value) {
      return 0;
    }
    const ratio = Math.abs(yAxis.getRatio(value) - yAxis.getRatio(0));
    return Math.sign(value) * Math.max(ratio * plotSize.height, MIN_BAR_HEIGHT);
  }

  return {
    size: plotSize,
    slotWidth,
    barWidth,
    barRadius: Math.min(barWidth / 2, MAX_BAR_RADIUS),
    baselineY: (1 - yAxis.getRatio(0)) * plotSize.height,
    heights: bars.map(calculateHeight),
    xTicks: bars
      .map(({ label }, index) => ({
        label,
        ratio: (index + 0.5) / bars.length,
      }))
      .filter((_, index) => index % labelStride === 0),
  };
}
