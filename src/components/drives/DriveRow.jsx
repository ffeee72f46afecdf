import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import useFormatter from '../../hooks/useFormatter';
import { getRouteName } from '../../i18n/labels';
import RowPanel from '../history/RowPanel';

function DriveRow({ row, isSelected, onPress }) {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatter();
  return (
    <RowPanel
      icon="road-variant"
      title={getRouteName(t, row)}
      timeText={formatDate('time', row.startAt)}
      leadingFigure={formatQuantity('distance', row.distanceKm)}
      figures={[
        formatQuantity('duration', row.durationMin),
        formatQuantity('energy', row.energyKwh),
      ]}
      trailingFigure={formatQuantity('efficiency', row.efficiencyWhKm)}
      isSelected={isSelected}
      onPress={() => onPress(row)}
    />
  );
}

export default memo(DriveRow);
