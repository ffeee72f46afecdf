import { Platform, StyleSheet, View } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import useThemeStyles from '../../hooks/useThemeStyles';
import Glyph from './Glyph';
import Panel from './Panel';
import Pill from './Pill';
import Typography from './Typography';

const TONES = {
  info: { icon: 'information-outline', color: 'primary' },
  success: { icon: 'check-circle-outline', color: 'charging' },
  warning: { icon: 'alert-outline', color: 'warning' },
  error: { icon: 'alert-circle-outline', color: 'error' },
};

/** An inline message. `actions` is an array of `{ label, onPress }`. */
export default function Notice({
  tone = 'info',
  title,
  message,
  actions = [],
  children,
}) {
  const { icon, color } = TONES[tone];
  const { border } = useThemeStyles();
  const isOutcome = tone === 'error' || tone === 'success';
  // iOS has no live regions.
  useAnnouncement(Platform.OS === 'ios' && isOutcome && title);
  return (
    <Panel
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, border.tint]}
    >
      <Glyph name={icon} color={color} />
      <View style={styles.content}>
        {title ? (
          <Typography variant="subtitle" color={color}>
            {title}
          </Typography>
        ) : null}
        {message ? (
          <Typography variant="caption" color="muted" style={styles.message}>
            {message}
          </Typography>
        ) : null}
        {children}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(action => (
              <Pill key={action.label} {...action} />
            ))}
          </View>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  // The border sets a notice apart inside a card or a dialog.
  notice: {
    flexDirection: 'row',
    gap: 12,
    paddingVertical: 12,
    borderWidth: 1,
  },
  content: { flex: 1, gap: 2 },
  message: { paddingTop: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
