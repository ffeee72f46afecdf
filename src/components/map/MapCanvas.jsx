import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CARD_RADIUS } from '../../config/metrics';
import useConnection from '../../hooks/useConnection';
import useLayoutSize from '../../hooks/useLayoutSize';
import useRuntime from '../../hooks/useRuntime';
import GlyphBadge from '../common/GlyphBadge';
import Tappable from '../common/Tappable';
import { getBounds, hasPosition } from './mapGeometry';
import ProviderMap from './ProviderMap';
import SpeedLegend from './SpeedLegend';
import buildSpeedScale from './speedScale';
import VectorMap from './VectorMap';

const NO_ITEMS = [];

/**
 * A map card, or nothing when no position is known.
 * - `routes` are arrays of `{ lat, lon, speedKmh, t }`, coloured by speed.
 * - `markers` are `{ lat, lon, kind, label }`; `kind` is 'car', 'charge', 'start' or 'end'.
 * - `cursor` comes from useChartCursor and marks the position at its time.
 * Unless `isInteractive`, it takes no gestures and opens full screen under `title`.
 * Its children are laid over it.
 */
export default function MapCanvas({
  title,
  routes = NO_ITEMS,
  markers = NO_ITEMS,
  cursor,
  isInteractive = false,
  height = 220,
  style,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { maps } = useRuntime().device;
  const { hasNetwork } = useConnection();
  const [size, layoutProps] = useLayoutSize();
  const knownRoutes = useMemo(
    () =>
      routes
        .map(route => route.filter(hasPosition))
        .filter(route => route.length > 0),
    [routes],
  );
  const speedScale = useMemo(
    () => buildSpeedScale(knownRoutes, colors),
    [knownRoutes, colors],
  );
  const knownMarkers = markers.filter(hasPosition);
  if (knownRoutes.length === 0 && knownMarkers.length === 0) {
    return null;
  }

  const MapRenderer = maps && hasNetwork ? ProviderMap : VectorMap;
  const cardStyle = [
    styles.card,
    { minHeight: height, backgroundColor: colors.tint },
    style,
  ];
  const map = size && (
    <>
      <MapRenderer
        routes={knownRoutes}
        markers={knownMarkers}
        speedScale={speedScale}
        cursor={cursor}
        bounds={getBounds([...knownRoutes, knownMarkers].flat())}
        size={size}
        label={t('details.map.label', { title })}
        isInteractive={isInteractive}
      />
      {speedScale.maxSpeedKmh > 0 && <SpeedLegend speedScale={speedScale} />}
    </>
  );

  if (isInteractive) {
    return (
      <View {...layoutProps} style={cardStyle}>
        {map}
        {children}
      </View>
    );
  }
  return (
    <Tappable
      aria-label={t('details.map.open', { title })}
      onPress={() => navigation.navigate('Map', { title, routes, markers })}
      {...layoutProps}
      style={cardStyle}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.inert]}>
        {map}
      </View>
      <View style={styles.expandHint}>
        <GlyphBadge name="arrow-expand" size={28} background="card" />
      </View>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  expandHint: { position: 'absolute', top: 12, right: 12 },
});
