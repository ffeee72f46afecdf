import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import useFormatter from '../../hooks/useFormatter';
import { getRouteName } from '../../i18n/labels';
import RowPanel from '../history/RowPanel';
import DriveAnnotation from '../logbook/DriveAnnotation';

function DriveRow({ row, onPress, onLongPress, ...rowPanelProps }) {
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
      onPress={() => onPress(row)}
      onLongPress={onLongPress && (() => onLongPress(row))}
      {...rowPanelProps}
    >
      <DriveAnnotation drive={row} />
    </RowPanel>
  );
}

export default memo(DriveRow);
