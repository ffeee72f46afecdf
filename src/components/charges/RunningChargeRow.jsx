import { useTranslation } from 'react-i18next';
import useActiveCar from '../../hooks/useActiveCar';
import useCarStatus, { omitTimestamps } from '../../hooks/useCarStatus';
import useCurrentCharge from '../../hooks/useCurrentCharge';
import useFormatter from '../../hooks/useFormatter';
import { getPlaceName } from '../../i18n/labels';
import RowPanel from '../history/RowPanel';
import ChargeRow from './ChargeRow';

/** Leads the charge list until the charge appears among `finishedRows`. */
export default function RunningChargeRow({
  finishedRows,
  isMatch,
  selectedRow,
  onPress,
}) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { detail, isCharging, isSupported } = useCurrentCharge();
  const status = useCarStatus(useActiveCar().id, omitTimestamps).data;

  if (detail) {
    const { row } = detail;
    const isShown =
      isMatch(row) && !finishedRows.some(({ id }) => id === row.id);
    return (
      isShown && (
        <ChargeRow
          row={row}
          isSelected={row.id === selectedRow?.id}
          onPress={onPress}
        />
      )
    );
  }

  // The logger has no record yet, or the server cannot show one: the status is all there is.
  const isFinished = isCharging && finishedRows[0]?.endAt > status.stateSince;
  if (
    !isCharging ||
    isFinished ||
    !isMatch({
      startAt: status.stateSince,
      address: status.geofence,
      cost: null,
    })
  ) {
    return null;
  }
  return (
    <RowPanel
      icon="power-plug"
      iconColor="charging"
      title={getPlaceName(t, status.geofence)}
      leadingFigure={formatQuantity('energy', status.chargeAddedKwh)}
      figures={[
        formatQuantity('percent', status.batteryLevel),
        formatQuantity('power', status.chargerPowerKw),
      ]}
      trailingFigure={t(
        isSupported && detail === null
          ? 'history.charges.starting'
          : 'history.charges.inProgress',
      )}
    />
  );
}
