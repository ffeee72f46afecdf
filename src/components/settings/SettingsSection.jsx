import { StyleSheet, View } from 'react-native';
import GlyphBadge from '../common/GlyphBadge';
import Panel from '../common/Panel';
import Typography from '../common/Typography';

export default function SettingsSection({ icon, title, children }) {
  return (
    <Panel style={styles.section}>
      <View style={styles.heading}>
        <GlyphBadge name={icon} />
        <Typography
          role="heading"
          aria-level={2}
          variant="subtitle"
          style={styles.title}
        >
          {title}
        </Typography>
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
