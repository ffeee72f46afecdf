import { memo } from 'react';
import { useTheme } from 'react-native-paper';
import DotSeries from './DotSeries';
import { projectSegments } from './lineGeometry';
import LineSeries from './LineSeries';

/** Draws one series of a LineChart. `plot` is `{ size, projectPoint, baselineY }`. */
function SeriesLayer({
  points,
  color = 'primary',
  mode = 'line',
  isDashed,
  plot,
}) {
  const { colors } = useTheme();
  const segments = projectSegments(points, plot.projectPoint);
  // A point between two gaps has no line to be part of.
  const isLine = segment => mode !== 'dots' && segment.length > 1;
  const lineSegments = segments.filter(isLine);
  const dotVertices = segments.filter(segment => !isLine(segment)).flat();

  return (
    <>
      {lineSegments.length > 0 && (
        <LineSeries
          segments={lineSegments}
          size={plot.size}
          color={colors[color]}
          areaBaselineY={mode === 'area' ? plot.baselineY : undefined}
          isDashed={isDashed}
        />
      )}
      {dotVertices.length > 0 && (
        <DotSeries
          vertices={dotVertices}
          size={plot.size}
          color={colors[color]}
        />
      )}
    </>
  );
}

export default memo(SeriesLayer);
