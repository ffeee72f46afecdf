import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import useCarStatus, { omitTimestamps } from '../../hooks/useCarStatus';
import useConnection from '../../hooks/useConnection';
import useSavedLayout from '../../hooks/useSavedLayout';
import ActionButton from '../common/ActionButton';
import EmptyMessage from '../common/EmptyMessage';
import PanelSkeleton from '../common/PanelSkeleton';
import ServerErrorNotice from '../common/ServerErrorNotice';
import { buildGridSections, getColumnCount } from './gridLayout';
import GridSection from './GridSection';
import resolveLayout from './resolveLayout';
import { TILES } from './tileTable';

export default function TileGrid({ carId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: status, error, refetch } = useCarStatus(carId, omitTimestamps);
  const { hasNetwork } = useConnection();
  const { savedTiles } = useSavedLayout(carId);
  const columnCount = getColumnCount(useWindowDimensions());
  const visibleTiles = resolveLayout(TILES, savedTiles)
    .filter(tile => tile.visible)
    .map(({ type }) => ({ type, ...TILES[type] }));
  const isEmpty = visibleTiles.length === 0;

  if (!status && !error && !isEmpty) {
    return <PanelSkeleton count={3} height={148} />;
  }
  const sections = buildGridSections(
    visibleTiles.filter(tile => status || !tile.needsStatus),
    columnCount,
  );
  return (
    <>
      {(hasNetwork || !status) && (
        <ServerErrorNotice error={error} onRetry={refetch} />
      )}
      {sections.map((stacks, index) => (
        <GridSection key={index} stacks={stacks} status={status} />
      ))}
      {isEmpty && (
        <EmptyMessage
          icon="view-dashboard-outline"
          title={t('dashboard.empty.title')}
          message={t('dashboard.empty.message')}
        >
          <ActionButton
            label={t('dashboard.empty.action')}
            onPress={() => navigation.navigate('DashboardEditor')}
          />
        </EmptyMessage>
      )}
    </>
  );
}
