import { sum } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, SCREEN_PADDING } from '../../config/metrics';
import EmptyMessage from '../common/EmptyMessage';
import PanelSkeleton from '../common/PanelSkeleton';
import ServerErrorNotice from '../common/ServerErrorNotice';
import Typography from '../common/Typography';
import MissingDatesNotice from './MissingDatesNotice';

/** Everything below the rows: loading, failure, missing dates, emptiness, or the count. */
export default function ListFooter({ kind, icon, query, isFiltered }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const pages = query.data?.pages ?? [];
  const rowCount = sum(pages, page => page.rows.length);
  const missingRanges = pages.flatMap(page => page.missingRanges);
  const isLoading =
    !query.error &&
    (query.isPending || query.isPlaceholderData || query.hasNextPage);
  const isEmpty =
    !query.error && !isLoading && rowCount === 0 && missingRanges.length === 0;

  return (
    <View
      style={[styles.footer, { paddingBottom: insets.bottom + SCREEN_PADDING }]}
    >
      <ServerErrorNotice error={query.error} onRetry={query.refetch} />
      {isLoading && (
        <PanelSkeleton count={rowCount === 0 ? 6 : 1} height={64} />
      )}
      <MissingDatesNotice ranges={missingRanges} />
      {isEmpty && (
        <EmptyMessage
          icon={icon}
          title={t(`history.${kind}.${isFiltered ? 'noMatch' : 'empty'}`)}
          message={t(
            isFiltered
              ? 'history.noMatchAdvice'
              : `history.${kind}.emptyAdvice`,
          )}
        />
      )}
      {rowCount > 0 && (
        <Typography variant="caption" color="muted" style={styles.count}>
          {t(`history.${kind}.shown`, { count: rowCount })}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: CARD_GAP, paddingHorizontal: SCREEN_PADDING, paddingTop: 4 },
  count: { textAlign: 'center' },
});
