import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getLocationName } from '../../../i18n/labels';
import Glyph from '../../common/Glyph';
import Typography from '../../common/Typography';
import MapCanvas from '../../map/MapCanvas';
import UnknownPanel from '../UnknownPanel';

export default function MapTile({ icon, title, status }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { lat, lon } = status;
  const locationName = getLocationName(status);
  if (lat === null) {
    const caption = locationName ?? t('dashboard.map.unknown');
    return <UnknownPanel icon={icon} title={title} caption={caption} />;
  }
  return (
    <MapCanvas
      title={locationName}
      markers={[{ lat, lon, kind: 'car' }]}
      height={148}
      style={styles.map}
    >
      <View style={[styles.badge, { backgroundColor: colors.card }]}>
        <Glyph name={icon} size={15} color="text" />
        <Typography
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          {locationName}
        </Typography>
      </View>
    </MapCanvas>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
    maxWidth: '75%',
    margin: 12,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 24,
  },
  name: { flexShrink: 1 },
});
