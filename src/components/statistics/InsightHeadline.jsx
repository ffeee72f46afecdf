import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Figure from '../common/Figure';
import MetricPanel from '../common/MetricPanel';
import Typography from '../common/Typography';
import Columns from '../layout/Columns';

/** An insight's main figure as children, above `facts`, each `{ label, kind, value }`. */
export default function InsightHeadline({
  icon,
  label,
  caption,
  facts,
  style,
  children,
}) {
  const { colors } = useTheme();
  return (
    <MetricPanel
      role="group"
      aria-label={label}
      icon={icon}
      label={label}
      style={[styles.panel, style]}
    >
      {children}
      <Typography color="muted" style={styles.caption}>
        {caption}
      </Typography>
      <View style={[styles.facts, { borderTopColor: colors.tint }]}>
        <Columns minWidth={120}>
          {facts.map(fact => (
            <View key={fact.label} accessible>
              <Figure kind={fact.kind} value={fact.value} variant="title" />
              <Typography variant="caption" color="muted">
                {fact.label}
              </Typography>
            </View>
          ))}
        </Columns>
      </View>
    </MetricPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0 },
  caption: { marginBottom: 12 },
  facts: { marginTop: 'auto', paddingTop: 12, borderTopWidth: 1 },
});
