import useObservable from '../../hooks/useObservable';
import { findPointAt } from './lineGeometry';

/**
 * Returns `{ x, position, entries }` at `cursor`, with an entry `{ point, value }`
 * for each series, or null while the cursor is unset or outside the plot.
 */
export default function useLineReading(
  { series, plot, formatX, formatY },
  cursor,
) {
  const { x } = useObservable(cursor);
  if (x === null || !plot) {
    return null;
  }
  const ratio = plot.xAxis.getRatio(x);
  if (ratio < 0 || ratio > 1) {
    return null;
  }
  const entries = series.map(({ points }) => {
    const point = findPointAt(points, x);
    return { point, value: formatY(point?.y) };
  });
  return { x, position: formatX(x), entries };
}
