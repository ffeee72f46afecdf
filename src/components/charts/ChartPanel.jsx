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
          style={styles.text}
        >
          {title}
        </Typography>
        {readout ? (
          <Typography variant="caption" color="muted" style={styles.text}>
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
    justifyContent: 'space-between',
    columnGap: 12,
  },
  text: { flexShrink: 1 },
});
