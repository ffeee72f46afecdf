import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NO_TAG, getDriveTag } from '../../analytics/tags';
import { useLogbookValue } from '../../hooks/useLogbook';
import StatusBadge from '../common/StatusBadge';
import Typography from '../common/Typography';

const TAG_STYLES = {
  business: { icon: 'briefcase-outline', color: 'primary' },
  commute: { icon: 'swap-horizontal', color: 'charging' },
  private: { icon: 'account-outline', color: 'warning' },
};

function TagBadge({ tag }) {
  const { t } = useTranslation();
  return (
    <StatusBadge label={t(`logbook.tags.names.${tag}`)} {...TAG_STYLES[tag]} />
  );
}

/** The tag and the start of the note, for a drive's list row. */
export default function DriveAnnotation({ drive }) {
  const tag = useLogbookValue(drive.carId, logbook =>
    getDriveTag(logbook, drive),
  );
  const note = useLogbookValue(
    drive.carId,
    ({ notes }) => notes[drive.startAt],
  );
  if (tag === NO_TAG && !note) {
    return null;
  }
  return (
    <View style={styles.row}>
      {tag !== NO_TAG && <TagBadge tag={tag} />}
      <Typography
        variant="caption"
        color="muted"
        numberOfLines={1}
        style={styles.note}
      >
        {note}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  note: { flex: 1 },
});
