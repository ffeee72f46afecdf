import { useTranslation } from 'react-i18next';
import useTripRoutes from '../../hooks/useTripRoutes';
import { getPlaceName } from '../../i18n/labels';
import Notice from '../common/Notice';
import ProgressMeter from '../common/ProgressMeter';
import ServerErrorNotice from '../common/ServerErrorNotice';
import MapCanvas from '../map/MapCanvas';
import { hasPosition } from '../map/mapGeometry';

export default function TripMap({ trip, title }) {
  const { t } = useTranslation();
  const { routes, isLoading, failedCount, error, refetch } = useTripRoutes(
    trip.drives,
  );
  const legCount = trip.drives.length;
  const buildMarker = (kind, position, address) =>
    position && {
      kind,
      lat: position.lat,
      lon: position.lon,
      label: getPlaceName(t, address),
    };
  const markers = [
    ...trip.charges.map(charge =>
      buildMarker('charge', charge, charge.address),
    ),
    buildMarker('start', routes[0]?.find(hasPosition), trip.startAddress),
    buildMarker(
      'end',
      routes[legCount - 1]?.findLast(hasPosition),
      trip.endAddress,
    ),
  ].filter(Boolean);
  const progressText = t('logbook.trips.loadingLeg', {
    number: Math.min(routes.length + 1, legCount),
    total: legCount,
  });

  return (
    <>
      <MapCanvas title={title} routes={routes} markers={markers} height={280} />
      {isLoading && (
        <Notice title={progressText}>
          <ProgressMeter
            label={progressText}
            fraction={routes.length / legCount}
          />
        </Notice>
      )}
      {!isLoading && failedCount > 0 && (
        <>
          <Notice
            tone="warning"
            title={t('logbook.trips.missingLegs', { count: failedCount })}
            message={t('logbook.trips.missingLegsAdvice')}
            actions={[{ label: t('common.retry'), onPress: () => refetch() }]}
          />
          <ServerErrorNotice error={error} />
        </>
      )}
    </>
  );
}
