import { StyleSheet, View } from 'react-native';
import GlyphBadge from './GlyphBadge';
import Panel from './Panel';
import Typography from './Typography';

/** A card with an icon and label, a main figure as its children, and a caption. */
export default function MetricPanel({
  icon,
  iconColor,
  label,
  caption,
  children,
  style,
  ...panelProps
}) {
  return (
    <Panel style={[styles.panel, style]} {...panelProps}>
      <View style={styles.heading}>
        <GlyphBadge name={icon} color={iconColor} />
        <Typography variant="caption" color="muted" style={styles.label}>
          {label}
        </Typography>
      </View>
      {children}
      {caption ? (
        <Typography variant="caption" color="muted">
          {caption}
        </Typography>
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginBottom: 8,
  },
  label: { flex: 1 },
});
