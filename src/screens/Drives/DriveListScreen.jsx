import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TAG_CHOICES } from '../../analytics/tags';
import GlyphButton from '../../components/common/GlyphButton';
import DriveDetail from '../../components/drives/DriveDetail';
import HistoryBrowser from '../../components/history/HistoryBrowser';
import SelectableDriveRow from '../../components/logbook/SelectableDriveRow';
import SelectionBar from '../../components/logbook/SelectionBar';
import useBackButton from '../../hooks/useBackButton';
import useDriveSelection, {
  DriveSelectionContext,
} from '../../hooks/useDriveSelection';
import useFormatter from '../../hooks/useFormatter';
import useRowSelection from '../../hooks/useRowSelection';

export default function DriveListScreen({ route }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const selection = useRowSelection('DriveDetail');
  const [filter, setFilter] = useState(route.params?.filter ?? {});
  const driveSelection = useDriveSelection(filter);
  const { isSelecting, selectedDrives, toggleDrive } = driveSelection;
  // Every row reads this context, so it changes only with the selection.
  const rowSelection = useMemo(
    () => ({ isSelecting, selectedDrives, toggleDrive }),
    [isSelecting, selectedDrives, toggleDrive],
  );
  useBackButton(driveSelection.toggleSelecting, isSelecting);
  const oneUnitKm = 1 / formatter.convertQuantity('distance', 1);
  const toggles = [
    {
      label: t('history.drives.over', {
        distance: formatter.formatQuantity('longDistance', oneUnitKm),
      }),
      field: 'minDistanceKm',
      value: oneUnitKm,
    },
    ...TAG_CHOICES.map(tag => ({
      label: t(`logbook.tags.names.${tag}`),
      field: 'tag',
      value: tag,
    })),
  ];
  const selectButton = (
    <GlyphButton
      icon={isSelecting ? 'tag-off-outline' : 'tag-outline'}
      label={t(
        isSelecting ? 'logbook.selection.stop' : 'logbook.selection.start',
      )}
      onPress={driveSelection.toggleSelecting}
    />
  );

  return (
    <DriveSelectionContext value={rowSelection}>
      <HistoryBrowser
        kind="drives"
        icon="road-variant"
        filter={filter}
        toggles={toggles}
        onFilterChange={setFilter}
        selection={selection}
        RowComponent={SelectableDriveRow}
        DetailComponent={DriveDetail}
        actions={selectButton}
        footer={isSelecting && <SelectionBar selection={driveSelection} />}
      />
    </DriveSelectionContext>
  );
}
