import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { LIST_PANE_WIDTH } from '../../config/metrics';
import useThemeStyles from '../../hooks/useThemeStyles';
import GlyphBadge from '../common/GlyphBadge';
import Panel from '../common/Panel';
import Typography from '../common/Typography';
import RowFigures from './RowFigures';

// The window widths, at a font scale of 1, from which the figures fit on one line
// beside the icon, and on one line below it.
const MIN_REGULAR_WIDTH = 360;
const MIN_SINGLE_LINE_WIDTH = 300;

/** The layout shared by drive and charge rows: a title line over a line of figures. */
export default function RowPanel({
  icon,
  iconColor,
  title,
  timeText,
  leadingFigure,
  figures,
  trailingFigure,
  isSelected = false,
  children,
  ...panelProps
}) {
  const { border } = useThemeStyles();
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = Math.min(width, LIST_PANE_WIDTH) / fontScale;
  const isCompact = scaledWidth < MIN_REGULAR_WIDTH;
  const details = (
    <>
      <RowFigures
        leadingFigure={leadingFigure}
        figures={figures}
        trailingFigure={trailingFigure}
        isGrid={scaledWidth < MIN_SINGLE_LINE_WIDTH}
      />
      {children}
    </>
  );

  return (
    <Panel
      style={[styles.row, isSelected ? border.primary : border.card]}
      {...panelProps}
    >
      <View style={styles.header}>
        <GlyphBadge name={icon} color={iconColor} />
        <View style={styles.content}>
          <View style={styles.titleLine}>
            <Typography
              variant="subtitle"
              numberOfLines={isCompact ? 3 : 2}
              style={styles.title}
            >
              {title}
            </Typography>
            <Typography variant="caption" color="muted">
              {timeText}
            </Typography>
          </View>
          {!isCompact && details}
        </View>
      </View>
      {isCompact && details}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, padding: 10, borderWidth: 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  content: { flex: 1, gap: 4 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  title: { flex: 1 },
});
