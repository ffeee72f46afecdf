import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';
import ActionButton from '../../components/common/ActionButton';
import DiscardGuard from '../../components/common/DiscardGuard';
import OfflineBadge from '../../components/common/OfflineBadge';
import Typography from '../../components/common/Typography';
import TileList from '../../components/dashboard/editor/TileList';
import resolveLayout from '../../components/dashboard/resolveLayout';
import { TILES } from '../../components/dashboard/tileTable';
import Page from '../../components/layout/Page';
import { CARD_GAP, SCREEN_PADDING } from '../../config/metrics';
import useActiveCar from '../../hooks/useActiveCar';
import useSavedLayout from '../../hooks/useSavedLayout';
import { getCarName } from '../../i18n/labels';
import moveItem from '../../utils/moveItem';

export default function DashboardEditorScreen({ navigation }) {
  const { t } = useTranslation();
  const car = useActiveCar();
  const { savedTiles, saveTiles } = useSavedLayout(car.id);
  const initialTiles = resolveLayout(TILES, savedTiles);
  const [tiles, setTiles] = useState(initialTiles);
  const [isSaved, setIsSaved] = useState(false);
  const hasUnsavedChanges = tiles.some(
    (tile, index) => !shallowEqual(tile, initialTiles[index]),
  );

  // Runs after the render in which DiscardGuard has released the screen.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function moveTile(type, toIndex) {
    setTiles(currentTiles => {
      const fromIndex = currentTiles.findIndex(tile => tile.type === type);
      return moveItem(currentTiles, fromIndex, toIndex);
    });
    AccessibilityInfo.announceForAccessibility(
      t('dashboard.editor.moved', {
        tile: t(`dashboard.tiles.${type}`),
        position: toIndex + 1,
        total: tiles.length,
      }),
    );
  }

  function toggleTile(type) {
    setTiles(currentTiles =>
      currentTiles.map(tile =>
        tile.type === type ? { type, visible: !tile.visible } : tile,
      ),
    );
  }

  function handleSave() {
    saveTiles(tiles);
    setIsSaved(true);
  }

  return (
    <Page title={t('dashboard.editor.title')} actions={<OfflineBadge />}>
      <Typography
        variant="caption"
        color="muted"
        maxFontSizeMultiplier={1.4}
        style={styles.hint}
      >
        {t('dashboard.editor.hint', { car: getCarName(t, car) })}
      </Typography>
      <TileList tiles={tiles} onMove={moveTile} onToggle={toggleTile} />
      <SafeAreaView edges={['bottom']} style={styles.actions}>
        <ActionButton
          mode="contained-tonal"
          label={t('common.reset')}
          style={styles.action}
          onPress={() => setTiles(resolveLayout(TILES))}
        />
        <ActionButton
          label={t('common.save')}
          style={styles.action}
          onPress={handleSave}
        />
      </SafeAreaView>
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Page>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: CARD_GAP,
  },
  action: { flexGrow: 1 },
});
