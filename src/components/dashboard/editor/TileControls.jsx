import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../config/metrics';
import GlyphBadge from '../../common/GlyphBadge';
import GlyphButton from '../../common/GlyphButton';
import Typography from '../../common/Typography';
import { TILES } from '../tileTable';

// Below this width, at a font scale of 1, the buttons wrap under the title.
const MIN_TITLE_WIDTH = 104;
const MIN_WINDOW_WIDTH_FOR_ICON = 360;

/** A tile's title with its move and visibility buttons. */
export default function TileControls({
  tile: { type, visible },
  index,
  isLast,
  onMove,
  onToggle,
  onLayout,
}) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const title = t(`dashboard.tiles.${type}`);
  const getLabel = action => t(`dashboard.editor.${action}`, { tile: title });
  const iconColor = visible ? 'primary' : 'muted';

  return (
    <View style={styles.controls} onLayout={onLayout}>
      <View
        style={[styles.heading, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
      >
        {width >= MIN_WINDOW_WIDTH_FOR_ICON && (
          <GlyphBadge name={TILES[type].icon} size={32} color={iconColor} />
        )}
        <View style={styles.title}>
          <Typography color={visible ? 'text' : 'muted'}>{title}</Typography>
        </View>
      </View>
      <View style={styles.buttons}>
        <GlyphButton
          icon="arrow-up"
          label={getLabel('moveUp')}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <GlyphButton
          icon="arrow-down"
          label={getLabel('moveDown')}
          disabled={isLast}
          onPress={() => onMove(index + 1)}
        />
        <GlyphButton
          icon={visible ? 'eye' : 'eye-off-outline'}
          color={iconColor}
          label={getLabel(visible ? 'hide' : 'show')}
          onPress={onToggle}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: 4,
    paddingRight: 4,
  },
  heading: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flex: 1 },
  buttons: { flexDirection: 'row' },
});
