import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import GlyphButton from '../common/GlyphButton';
import Panel from '../common/Panel';

/** `onZoom` receives the factor by which the map is magnified. */
export default function MapControls({ onZoom, onFit }) {
  const { t } = useTranslation();
  return (
    <Panel style={styles.controls}>
      <GlyphButton
        icon="plus"
        label={t('details.map.zoomIn')}
        onPress={() => onZoom(2)}
      />
      <GlyphButton
        icon="minus"
        label={t('details.map.zoomOut')}
        onPress={() => onZoom(0.5)}
      />
      <GlyphButton
        icon="image-filter-center-focus"
        label={t('details.map.fit')}
        onPress={onFit}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', right: 12, bottom: 52, padding: 0 },
});
