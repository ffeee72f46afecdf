import gcoord from 'gcoord';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import useRuntime from '../../hooks/useRuntime';
import CursorMarker from './CursorMarker';
import MapControls from './MapControls';
import { fitRegion } from './mapGeometry';
import MapPin from './MapPin';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const MAX_REGION_DELTA = 90;

const convertToWgs84Coordinate = ({ lat, lon }) => ({
  latitude: lat,
  longitude: lon,
});

function convertToGcj02Coordinate({ lat, lon }) {
  const [longitude, latitude] = gcoord.transform(
    [lon, lat],
    gcoord.WGS84,
    gcoord.GCJ02,
  );
  return { latitude, longitude };
}

/** Draws routes and markers on the platform's map. */
export default function ProviderMap({
  routes,
  markers,
  speedScale,
  cursor,
  bounds,
  label,
  isInteractive,
}) {
  const { MapView, Marker, Polyline, usesGcj02 } = useRuntime().device.maps;
  const { colors, dark } = useTheme();
  const convertToCoordinate = usesGcj02()
    ? convertToGcj02Coordinate
    : convertToWgs84Coordinate;
  const { latitude, longitude, ...regionDeltas } = fitRegion(bounds);
  const fittedRegion = {
    ...convertToCoordinate({ lat: latitude, lon: longitude }),
    ...regionDeltas,
  };
  const mapRef = useRef(null);
  const visibleRegionRef = useRef(fittedRegion);
  const colorScheme = dark ? 'dark' : 'light';

  function zoomBy(factor) {
    const region = visibleRegionRef.current;
    mapRef.current.animateToRegion({
      ...region,
      latitudeDelta: Math.min(region.latitudeDelta / factor, MAX_REGION_DELTA),
      longitudeDelta: Math.min(
        region.longitudeDelta / factor,
        MAX_REGION_DELTA,
      ),
    });
  }

  const renderMarker = (marker, index) => (
    <Marker
      key={index}
      coordinate={convertToCoordinate(marker)}
      anchor={CENTER_ANCHOR}
      title={marker.label}
    >
      <MapPin kind={marker.kind} />
    </Marker>
  );

  return (
    <>
      <MapView
        // Android reads userInterfaceStyle only when it creates the map.
        key={colorScheme}
        ref={mapRef}
        accessibilityLabel={label}
        userInterfaceStyle={colorScheme}
        initialRegion={fittedRegion}
        region={isInteractive ? undefined : fittedRegion}
        onRegionChangeComplete={region => {
          visibleRegionRef.current = region;
        }}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        {routes.map((route, index) => (
          <Polyline
            key={index}
            coordinates={route.map(convertToCoordinate)}
            strokeColor={colors.primary}
            strokeColors={route.map(speedScale.getColor)}
            strokeWidth={4}
          />
        ))}
        {markers.map(renderMarker)}
        {cursor && (
          <CursorMarker
            cursor={cursor}
            routes={routes}
            renderMarker={renderMarker}
          />
        )}
      </MapView>
      {isInteractive && (
        <MapControls
          onZoom={zoomBy}
          onFit={() => mapRef.current.animateToRegion(fittedRegion)}
        />
      )}
    </>
  );
}
