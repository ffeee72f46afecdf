import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import GlyphBadge from '../common/GlyphBadge';
import Panel from '../common/Panel';
import Typography from '../common/Typography';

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
  const { colors } = useTheme();
  return (
    <Panel
      style={[
        styles.row,
        { borderColor: isSelected ? colors.primary : colors.card },
      ]}
      {...panelProps}
    >
      <GlyphBadge name={icon} color={iconColor} />
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <Typography variant="subtitle" numberOfLines={2} style={styles.title}>
            {title}
          </Typography>
          <Typography variant="caption" color="muted">
            {timeText}
          </Typography>
        </View>
        <View style={styles.figureLine}>
          <Typography variant="label" style={styles.figure}>
            {leadingFigure}
          </Typography>
          {figures.map((figure, index) => (
            <Typography
              key={index}
              variant="caption"
              color="muted"
              style={styles.figure}
            >
              {figure}
            </Typography>
          ))}
          <Typography
            variant="caption"
            color="primary"
            style={styles.trailingFigure}
          >
            {trailingFigure}
          </Typography>
        </View>
        {children}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    borderWidth: 2,
  },
  content: { flex: 1, gap: 4 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  title: { flex: 1 },
  figureLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 4,
  },
  // Minimum widths line the figures up in columns from row to row.
  figure: { minWidth: '21%' },
  trailingFigure: { minWidth: '26%', textAlign: 'right' },
});
