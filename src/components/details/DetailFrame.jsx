import { StyleSheet, View } from 'react-native';
import useFormatter from '../../hooks/useFormatter';
import { getDayKey } from '../../utils/calendar';
import OfflineBadge from '../common/OfflineBadge';
import Typography from '../common/Typography';
import ScrollBody from '../layout/ScrollBody';
import TopBar from '../layout/TopBar';

function formatTimeSpan({ startAt, endAt }, { formatDate, formatDayLabel }) {
  const formatDayAndTime = timestamp =>
    `${formatDayLabel(timestamp)} · ${formatDate('time', timestamp)}`;
  if (endAt === null) {
    return formatDayAndTime(startAt);
  }
  const isSameDay = getDayKey(startAt) === getDayKey(endAt);
  const endText = isSameDay
    ? formatDate('time', endAt)
    : formatDayAndTime(endAt);
  return `${formatDayAndTime(startAt)} – ${endText}`;
}

/** The top bar with `actions`, the times of `row` with `badges`, and the scrolling cards. */
export default function DetailFrame({
  title,
  row,
  hasBackButton,
  actions,
  badges,
  children,
}) {
  const formatter = useFormatter();
  return (
    <View testID="detail" style={styles.frame}>
      <TopBar title={title} hasBackButton={hasBackButton}>
        {actions}
      </TopBar>
      <ScrollBody>
        <View style={styles.subheading}>
          <Typography color="muted" style={styles.timeSpan}>
            {formatTimeSpan(row, formatter)}
          </Typography>
          <View style={styles.badges}>
            {badges}
            {/* In a side pane, the list beside it shows the badge. */}
            {hasBackButton && <OfflineBadge />}
          </View>
        </View>
        {children}
      </ScrollBody>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  subheading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 8 },
  timeSpan: { flexGrow: 1, flexShrink: 1 },
});
