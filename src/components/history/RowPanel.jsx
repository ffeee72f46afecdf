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

const PADDING = 10;
const BADGE_SIZE = 36;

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
  style,
  children,
  ...panelProps
}) {
  const { border } = useThemeStyles();
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = Math.min(width, LIST_PANE_WIDTH) / fontScale;
  const isCompact = scaledWidth < MIN_REGULAR_WIDTH;
  const header = (
    <>
      <GlyphBadge
        name={icon}
        color={iconColor}
        size={BADGE_SIZE}
        style={isCompact ? styles.compactBadge : styles.regularBadge}
      />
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
    </>
  );

  return (
    <Panel
      style={[
        isCompact ? styles.compactRow : styles.regularRow,
        isSelected ? border.primary : border.card,
        style,
      ]}
      {...panelProps}
    >
      {isCompact ? <View style={styles.compactHeader}>{header}</View> : header}
      <RowFigures
        leadingFigure={leadingFigure}
        figures={figures}
        trailingFigure={trailingFigure}
        isGrid={scaledWidth < MIN_SINGLE_LINE_WIDTH}
      />
      {children}
    </Panel>
  );
}

// The badge is positioned absolutely, which saves each row two nested views.
const styles = StyleSheet.create({
  regularRow: {
    justifyContent: 'center',
    gap: 4,
    padding: PADDING,
    paddingLeft: BADGE_SIZE + 2 * PADDING,
    borderWidth: 2,
  },
  regularBadge: { position: 'absolute', left: PADDING },
  compactRow: { gap: 8, padding: PADDING, borderWidth: 2 },
  compactHeader: {
    justifyContent: 'center',
    minHeight: BADGE_SIZE,
    paddingLeft: BADGE_SIZE + PADDING,
  },
  compactBadge: { position: 'absolute', left: 0 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  title: { flex: 1 },
});
