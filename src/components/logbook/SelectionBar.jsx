import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { TAG_CHOICES } from '../../analytics/tags';
import { SCREEN_PADDING } from '../../config/metrics';
import useLogbookDispatch from '../../hooks/useLogbookDispatch';
import { tagDrives } from '../../store/slices/logbookSlice';
import ActionButton from '../common/ActionButton';
import Pill from '../common/Pill';
import ServerErrorNotice from '../common/ServerErrorNotice';
import Typography from '../common/Typography';
import MissingDatesNotice from '../history/MissingDatesNotice';

/** Tags the drives of `selection` (see useDriveSelection). */
export default function SelectionBar({ selection }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatchForCar = useLogbookDispatch();
  const { selectedDrives, fullRead } = selection;

  function applyTag(tag) {
    dispatchForCar(tagDrives, { drives: [...selectedDrives.values()], tag });
    selection.toggleSelecting();
  }

  return (
    <SafeAreaView
      role="toolbar"
      aria-label={t('logbook.selection.toolbar')}
      edges={['bottom']}
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.tint },
      ]}
    >
      <ServerErrorNotice error={fullRead.error} />
      <MissingDatesNotice ranges={fullRead.data?.missingRanges ?? []} />
      <View style={styles.row}>
        <Typography aria-live="polite" variant="subtitle" style={styles.count}>
          {t('logbook.selection.count', { count: selectedDrives.size })}
        </Typography>
        <ActionButton
          mode="text"
          label={t('logbook.selection.all')}
          loading={fullRead.isPending}
          disabled={fullRead.isPending}
          onPress={selection.selectAll}
        />
      </View>
      <View style={styles.row}>
        {TAG_CHOICES.map(tag => (
          <Pill
            key={tag}
            label={t(`logbook.tags.names.${tag}`)}
            disabled={selectedDrives.size === 0 || fullRead.isPending}
            onPress={() => applyTag(tag)}
          />
        ))}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: 8,
    borderTopWidth: 1,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  count: { flexGrow: 1, flexShrink: 1, paddingVertical: 8 },
});
