import { useMemo } from 'react';
import useFormatter from '../../hooks/useFormatter';
import clamp from '../../utils/clamp';
import { DAY_MS } from '../../utils/time';
import { getYDomain, listXValues } from './lineGeometry';
import buildTimeAxis from './timeAxis';
import useChartLayout from './useChartLayout';
import buildValueAxis from './valueAxis';

const TYPICAL_X_LABEL = '000,000';
const MAX_X_TICK_COUNT = 8;

function selectDateStyle(spanMs) {
  if (spanMs < 2 * DAY_MS) {
    return 'time';
  }
  return spanMs < 6 * DAY_MS ? 'dateTime' : 'date';
}

function buildPlot({ layout, xKind, domain, formatter }) {
  const { plotSize: size, yAxis, estimateLabelWidth } = layout;
  const labelCount = clamp(
    size.width / estimateLabelWidth(TYPICAL_X_LABEL),
    3,
    MAX_X_TICK_COUNT,
  );
  // d3 can return more ticks than requested, so a value axis asks for fewer.
  const xAxis =
    xKind === 'time'
      ? buildTimeAxis({ domain, tickCount: Math.ceil(labelCount), formatter })
      : buildValueAxis({
          domain,
          kind: xKind,
          tickCount: Math.round(labelCount) - 1,
          formatter,
        });
  const projectY = y => (1 - yAxis.getRatio(y)) * size.height;
  const projectX = x => xAxis.getRatio(x) * size.width;
  return {
    size,
    xAxis,
    projectX,
    projectPoint: ({ x, y }) => ({ x: projectX(x), y: projectY(y) }),
    baselineY: clamp(projectY(0), 0, size.height),
  };
}

/** Derives a LineChart's scales. `plot` is null until it has both values and a size. */
export default function useLineModel({
  series,
  xKind,
  yKind,
  xDomain,
  yDomain,
  height,
  formatX,
}) {
  const formatter = useFormatter();
  const xValues = useMemo(() => listXValues(series), [series]);
  const layout = useChartLayout({
    yDomain: getYDomain(series, yDomain),
    yKind,
    height,
  });
  const xMin = Math.min(xValues[0], xDomain?.[0] ?? Infinity);
  const xMax = Math.max(xValues.at(-1), xDomain?.[1] ?? -Infinity);
  const canPlot = xValues.length > 0 && layout.plotSize !== null;
  const plot = useMemo(
    () =>
      canPlot
        ? buildPlot({ layout, xKind, domain: [xMin, xMax], formatter })
        : null,
    [canPlot, layout, xKind, xMin, xMax, formatter],
  );
  const formatXByKind = x =>
    xKind === 'time'
      ? formatter.formatDate(selectDateStyle(xMax - xMin), x)
      : formatter.formatQuantity(xKind, x);

  return {
    series,
    xValues,
    layout,
    plot,
    formatX: formatX ?? formatXByKind,
    formatY: y => formatter.formatQuantity(yKind, y),
  };
}
