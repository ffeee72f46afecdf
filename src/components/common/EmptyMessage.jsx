import { StyleSheet, View } from 'react-native';
import GlyphBadge from './GlyphBadge';
import Typography from './Typography';

/** Fills a screen or pane that has no content. Its children are the next steps. */
export default function EmptyMessage({ icon, title, message, children }) {
  return (
    <View style={styles.container}>
      <GlyphBadge name={icon} size={64} />
      <Typography variant="title" style={styles.text}>
        {title}
      </Typography>
      {message ? (
        <Typography color="muted" style={styles.text}>
          {message}
        </Typography>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 48,
  },
  text: { textAlign: 'center', maxWidth: 400 },
});
