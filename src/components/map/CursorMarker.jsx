import { bisector } from 'd3-array';
import useObservable from '../../hooks/useObservable';

const timeBisector = bisector(point => point.t);

/** Calls `renderMarker` with the position on `routes` at the cursor's time. */
export default function CursorMarker({ cursor, routes, renderMarker }) {
  const { x: timestamp } = useObservable(cursor);
  const route = routes.find(
    points => points[0].t <= timestamp && timestamp <= points.at(-1).t,
  );
  if (timestamp === null || !route) {
    return null;
  }
  const { lat, lon } = route[timeBisector.center(route, timestamp)];
  return renderMarker({ lat, lon, kind: 'cursor' });
}
