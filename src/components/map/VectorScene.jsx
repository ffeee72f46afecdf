import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import useFormatter from '../../hooks/useFormatter';
import CursorMarker from './CursorMarker';
import { buildScaleBar, getPixelOffset } from './mapGeometry';
import MapGrid from './MapGrid';
import MapPin, { PIN_FRAME_SIZE } from './MapPin';
import RoutePaths from './RoutePaths';
import ScaleBar from './ScaleBar';

/** Draws routes and markers as `camera` sees them, on a distance grid. */
export default function VectorScene({
  routes,
  markers,
  speedScale,
  cursor,
  camera,
  size,
}) {
  const scaleBar = buildScaleBar(camera, useFormatter());

  function getPixel(position) {
    const { x, y } = getPixelOffset(position, camera);
    return { x: x + size.width / 2, y: y + size.height / 2 };
  }

  function renderMarker(marker, index) {
    const { x, y } = getPixel(marker);
    return (
      <View
        key={index}
        style={[
          styles.marker,
          { transform: [{ translateX: x }, { translateY: y }] },
        ]}
      >
        <MapPin kind={marker.kind} />
      </View>
    );
  }

  const anchor = routes[0]?.[0] ?? markers[0];
  const origin = getPixel(anchor);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.scene]}>
      <Svg {...size}>
        <MapGrid
          size={size}
          origin={origin}
          spacing={scaleBar.width}
          hasRings={routes.length === 0 && markers.length === 1}
        />
        {routes.length > 0 && (
          <G transform={`translate(${origin.x} ${origin.y})`}>
            <RoutePaths
              routes={routes}
              anchor={anchor}
              scale={camera.scale}
              speedScale={speedScale}
            />
          </G>
        )}
      </Svg>
      {markers.map(renderMarker)}
      {cursor && (
        <CursorMarker
          cursor={cursor}
          routes={routes}
          renderMarker={renderMarker}
        />
      )}
      <ScaleBar {...scaleBar} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden', pointerEvents: 'none' },
  marker: {
    position: 'absolute',
    top: -PIN_FRAME_SIZE / 2,
    left: -PIN_FRAME_SIZE / 2,
  },
});
