/** The margin around a plot in which strokes are still drawn. */
export const PLOT_BLEED = 4;

/**
 * Returns the props that reduce a gifted-charts chart to its series, with one
 * value unit per pixel. Its own axes assume evenly spaced x values, and its own
 * pointer renders every series again on each move.
 */
export function buildGiftedProps({ width, height }) {
  return {
    width: width + 2 * PLOT_BLEED,
    height,
    maxValue: height,
    noOfSections: 1,
    // The library runs its JavaScript animations even when it does not show them.
    animationDuration: 0,
    hideAxesAndRules: true,
    disableScroll: true,
    xAxisThickness: 0,
    yAxisThickness: 0,
    yAxisLabelWidth: 0,
    yAxisExtraHeight: PLOT_BLEED,
    endSpacing: PLOT_BLEED,
  };
}
