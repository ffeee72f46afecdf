import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { LIST_PANE_WIDTH } from '../../config/metrics';
import { FormPresenceContext } from '../../hooks/useFormPresence';
import useRefresh from '../../hooks/useRefresh';
import GlyphButton from '../common/GlyphButton';
import PullToRefresh from '../layout/PullToRefresh';
import TopBar from '../layout/TopBar';
import CsvExportButton from '../logbook/CsvExportButton';
import DetailPlaceholder from './DetailPlaceholder';
import FilterBar from './FilterBar';
import HistoryList from './HistoryList';

/**
 * A filtered list with, on wide windows, the detail of `selection` (see
 * useRowSelection) beside it. `actions` join the top bar and `footer` stays below
 * the list. Other props go to HistoryList.
 */
export default function HistoryBrowser({
  kind,
  icon,
  filter,
  toggles,
  onFilterChange,
  selection,
  DetailComponent,
  actions,
  footer,
  ...listProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { refresh, isRefreshing } = useRefresh();
  const { isSplitView, selectedRow, openRow, setIsFormOpen } = selection;
  const updateFilter = changes => onFilterChange({ ...filter, ...changes });

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <View style={isSplitView ? styles.listPane : styles.fullWidth}>
        <TopBar title={t(`history.${kind}.title`)}>
          {actions}
          <CsvExportButton kind={kind} filter={filter} />
          <GlyphButton
            icon="refresh"
            label={t('common.refresh')}
            isBusy={isRefreshing}
            onPress={refresh}
          />
        </TopBar>
        <FilterBar
          isWrapping={isSplitView}
          filter={filter}
          toggles={toggles}
          onChange={updateFilter}
        />
        <HistoryList
          kind={kind}
          icon={icon}
          filter={filter}
          selectedRow={selectedRow}
          onPressRow={openRow}
          refreshControl={<PullToRefresh onRefresh={refresh} />}
          {...listProps}
        />
        {footer}
      </View>
      {isSplitView && (
        <View style={[styles.detailPane, { borderColor: colors.tint }]}>
          {selectedRow ? (
            <FormPresenceContext value={setIsFormOpen}>
              <DetailComponent
                key={selectedRow.id}
                row={selectedRow}
                hasBackButton={false}
              />
            </FormPresenceContext>
          ) : (
            <DetailPlaceholder kind={kind} icon={icon} filter={filter} />
          )}
        </View>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  fullWidth: { flex: 1 },
  listPane: { width: LIST_PANE_WIDTH },
  detailPane: { flex: 1, borderLeftWidth: 1 },
});
