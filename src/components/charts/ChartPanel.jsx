import { StyleSheet, View } from 'react-native';
import Panel from '../common/Panel';
import Typography from '../common/Typography';

/** A card for a chart. `readout` is a line of text and `controls` an element, both beside the title. */
export default function ChartPanel({
  title,
  readout,
  controls,
  children,
  style,
  ...panelProps
}) {
  return (
    <Panel style={[styles.panel, style]} {...panelProps}>
      <View style={styles.header}>
        <Typography
          role="heading"
          aria-level={2}
          variant="subtitle"
          style={styles.title}
        >
          {title}
        </Typography>
        {readout ? (
          <Typography variant="caption" color="muted" style={styles.readout}>
            {readout}
          </Typography>
        ) : null}
        {controls}
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 4 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  readout: { flexShrink: 1 },
});
