import { StyleSheet, View } from 'react-native';
import Glyph from './Glyph';
import GlyphBadge from './GlyphBadge';
import Panel from './Panel';
import Typography from './Typography';

/** A card that leads to another screen. */
export default function LinkRow({
  icon,
  title,
  caption,
  value,
  style,
  ...panelProps
}) {
  return (
    <Panel style={[styles.row, style]} {...panelProps}>
      <GlyphBadge name={icon} />
      <View style={styles.text}>
        <Typography variant="subtitle">{title}</Typography>
        {caption ? (
          <Typography variant="caption" color="muted">
            {caption}
          </Typography>
        ) : null}
      </View>
      {value ? (
        <Typography variant="caption" color="muted">
          {value}
        </Typography>
      ) : null}
      <Glyph name="chevron-right" size={24} color="muted" />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  text: { flex: 1, gap: 2 },
});
