import { pairs, rollups } from 'd3-array';
import { memo } from 'react';
import { useTheme } from 'react-native-paper';
import { G, Path } from 'react-native-svg';
import { getPixelOffset, projectPosition } from './mapGeometry';

const MIN_EDGE_LENGTH_PX = 3;

const formatVertex = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;
const formatLines = lines =>
  lines.map(vertices => `M${vertices.map(formatVertex).join('L')}`).join('');

/** Projects `route`, leaving out the points too close to the previous one to be seen. */
function projectRoute(route, camera) {
  const vertices = [];
  for (const point of route) {
    const { x, y } = getPixelOffset(point, camera);
    const previous = vertices.at(-1);
    if (
      !previous ||
      point === route.at(-1) ||
      Math.hypot(x - previous.x, y - previous.y) >= MIN_EDGE_LENGTH_PX
    ) {
      vertices.push({ x, y, speedKmh: point.speedKmh });
    }
  }
  return vertices;
}

/** Draws `routes` in pixels from the position `anchor`, so that panning only translates them. */
function RoutePaths({ routes, anchor, scale, speedScale }) {
  const { colors } = useTheme();
  const camera = { ...projectPosition(anchor), scale };
  const lines = routes.map(route => projectRoute(route, camera));
  const pathsByColor = rollups(
    lines.flatMap(vertices => pairs(vertices)),
    formatLines,
    ([, endVertex]) => speedScale.getColor(endVertex),
  );
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path
        testID="map-route"
        d={formatLines(lines)}
        stroke={colors.card}
        strokeWidth={8}
      />
      {pathsByColor.map(([color, pathData]) => (
        <Path key={color} d={pathData} stroke={color} strokeWidth={4} />
      ))}
    </G>
  );
}

export default memo(RoutePaths);
