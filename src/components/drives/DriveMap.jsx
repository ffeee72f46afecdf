import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getPlaceName, getRouteName } from '../../i18n/labels';
import MapCanvas from '../map/MapCanvas';
import { hasPosition } from '../map/mapGeometry';

export const DRIVE_MAP_HEIGHT = 232;

function DriveMap({ row, points, cursor }) {
  const { t } = useTranslation();
  const routes = useMemo(() => [points.filter(hasPosition)], [points]);
  const [route] = routes;
  const markers = [
    { ...route[0], kind: 'start', label: getPlaceName(t, row.startAddress) },
    { ...route.at(-1), kind: 'end', label: getPlaceName(t, row.endAddress) },
  ];
  return (
    <MapCanvas
      title={getRouteName(t, row)}
      routes={routes}
      markers={markers}
      cursor={cursor}
      height={DRIVE_MAP_HEIGHT}
      style={styles.map}
    />
  );
}

export default memo(DriveMap);

const styles = StyleSheet.create({
  map: { flexGrow: 1 },
});
