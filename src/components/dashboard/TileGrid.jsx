import useCarStatus, { omitTimestamps } from '../../hooks/useCarStatus';
import useConnection from '../../hooks/useConnection';
import PanelSkeleton from '../common/PanelSkeleton';
import ServerErrorNotice from '../common/ServerErrorNotice';
import { TILES } from './tileTable';

export default function TileGrid({ car }) {
  const { data: status, error, refetch } = useCarStatus(car.id, omitTimestamps);
  const { hasNetwork } = useConnection();
  if (!status && !error) {
    return <PanelSkeleton count={3} height={148} />;
  }
  const tiles = Object.entries(TILES).filter(
    ([, tile]) => status || !tile.needsStatus,
  );
  return (
    <>
      {(hasNetwork || !status) && (
        <ServerErrorNotice error={error} onRetry={refetch} />
      )}
      {tiles.map(([type, { Component }]) => (
        <Component key={type} car={car} status={status} />
      ))}
    </>
  );
}
