import useCachedRow from '../../hooks/useCachedRow';
import FinishedChargeDetail from './FinishedChargeDetail';
import RunningChargeDetail from './RunningChargeDetail';

export default function ChargeDetail({ row, hasBackButton = true }) {
  // A running charge enters the cache with the sync that follows its end.
  const cachedRow = useCachedRow('charges', row.startAt);
  const finishedRow = row.endAt === null ? cachedRow : row;
  return finishedRow ? (
    <FinishedChargeDetail row={finishedRow} hasBackButton={hasBackButton} />
  ) : (
    <RunningChargeDetail row={row} hasBackButton={hasBackButton} />
  );
}
