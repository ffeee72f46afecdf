import { calculateArrivalTime } from '../../analytics/arrivalTime';
import useCarStatus from '../../hooks/useCarStatus';
import useFormatter from '../../hooks/useFormatter';
import { UNKNOWN_VALUE } from '../../i18n/createFormatter';
import Typography from '../common/Typography';

/** Has its own subscription, because the status that tiles receive has no timestamps. */
export default function ArrivalTime({ carId }) {
  const { formatDate } = useFormatter();
  const arrivalAt = useCarStatus(carId, calculateArrivalTime).data;
  return (
    <Typography variant="title">
      {arrivalAt === null ? UNKNOWN_VALUE : formatDate('time', arrivalAt)}
    </Typography>
  );
}
