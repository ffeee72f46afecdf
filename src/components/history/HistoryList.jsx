import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_PADDING } from '../../config/metrics';
import useHistoryPages from '../../hooks/useHistoryPages';
import IdleMount from '../common/IdleMount';
import buildListItems from './buildListItems';
import DayHeader from './DayHeader';
import ListFooter from './ListFooter';
import ListPreview from './ListPreview';
import SyncNotice from './SyncNotice';

// New rows arrive at the top; they scroll into view only for an owner who is there.
const CONTENT_POSITION = { autoscrollToTopThreshold: 1 };
// One screenful in the first layout pass; the default of 2 takes several passes.
const FIRST_DRAW = { initialDrawBatchSize: 12 };
// An estimate for a phone's width. It affects only speed.
const MAX_SINGLE_LINE_NAME_LENGTH = 27;

const getItemKey = item => String(item.id);

/** FlashList recycles a cell within its type, and lays out again when the cell's height changes. */
function getItemType({ dayRows, address, startAddress, endAddress }) {
  if (dayRows) {
    return 'header';
  }
  const nameLength = [address, startAddress, endAddress].join('').length;
  return nameLength > MAX_SINGLE_LINE_NAME_LENGTH ? 'twoLineRow' : 'row';
}

function isFilterActive({ range = {}, ...fields }) {
  return [range.from, range.to, ...Object.values(fields)].some(Boolean);
}

/** Drives or charges under sticky day headers, growing by a page as the owner scrolls. */
export default function HistoryList({
  kind,
  icon,
  filter,
  RowComponent,
  selectedRow,
  onPressRow,
  renderLeadingRow,
  refreshControl,
}) {
  const listRef = useRef(null);
  const query = useHistoryPages(kind, filter);
  const pages = query.data?.pages;
  const { items, headerIndexes } = useMemo(
    () => buildListItems(pages ?? []),
    [pages],
  );
  const selectedId = selectedRow?.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  const renderItem = useCallback(
    ({ item }) =>
      item.dayRows ? (
        <DayHeader kind={kind} dayRows={item.dayRows} />
      ) : (
        <RowComponent
          row={item}
          isSelected={item.id === selectedId}
          onPress={onPressRow}
          style={styles.row}
        />
      ),
    [kind, selectedId, onPressRow],
  );

  async function loadNextPage() {
    // Cancelling a reload of the existing pages would leave them outdated.
    if (query.isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  const header = (
    <View style={styles.header}>
      <SyncNotice kinds={[kind]} />
      {renderLeadingRow?.(pages?.[0].rows ?? [])}
    </View>
  );
  const footer = (
    <ListFooter
      kind={kind}
      icon={icon}
      query={query}
      isFiltered={isFilterActive(filter)}
    />
  );

  // An empty FlashList would lay itself out once more before the rows arrive.
  if (!pages) {
    return (
      <View style={styles.container}>
        <IdleMount key="loading">
          {header}
          {footer}
        </IdleMount>
      </View>
    );
  }
  return (
    <View style={styles.container}>
      <IdleMount
        fallback={
          <ListPreview header={header} items={items} renderItem={renderItem} />
        }
      >
        <FlashList
          ref={listRef}
          data={items}
          renderItem={renderItem}
          keyExtractor={getItemKey}
          getItemType={getItemType}
          stickyHeaderIndices={headerIndexes}
          maintainVisibleContentPosition={CONTENT_POSITION}
          overrideProps={FIRST_DRAW}
          onEndReached={loadNextPage}
          onEndReachedThreshold={3}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={refreshControl}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
        />
      </IdleMount>
    </View>
  );
}

const styles = StyleSheet.create({
  // Clips the sticky header as the next one pushes it out.
  container: { flex: 1, overflow: 'hidden' },
  header: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: 2 },
  row: { marginHorizontal: SCREEN_PADDING, marginBottom: 8 },
});
