import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DriveDetail from '../../components/drives/DriveDetail';
import DriveRow from '../../components/drives/DriveRow';
import HistoryBrowser from '../../components/history/HistoryBrowser';
import useFormatter from '../../hooks/useFormatter';
import useRowSelection from '../../hooks/useRowSelection';

export default function DriveListScreen({ route }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const selection = useRowSelection('DriveDetail');
  const [filter, setFilter] = useState(route.params?.filter ?? {});
  const oneUnitKm = 1 / formatter.convertQuantity('distance', 1);
  const toggles = [
    {
      label: t('history.drives.over', {
        distance: formatter.formatQuantity('longDistance', oneUnitKm),
      }),
      field: 'minDistanceKm',
      value: oneUnitKm,
    },
  ];

  return (
    <HistoryBrowser
      kind="drives"
      icon="road-variant"
      filter={filter}
      toggles={toggles}
      onFilterChange={setFilter}
      selection={selection}
      RowComponent={DriveRow}
      DetailComponent={DriveDetail}
    />
  );
}
