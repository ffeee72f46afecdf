import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import EmptyMessage from '../../components/common/EmptyMessage';
import PanelSkeleton from '../../components/common/PanelSkeleton';
import ServerErrorNotice from '../../components/common/ServerErrorNotice';
import DashboardHeader from '../../components/dashboard/DashboardHeader';
import TileGrid from '../../components/dashboard/TileGrid';
import PullToRefresh from '../../components/layout/PullToRefresh';
import ScrollBody from '../../components/layout/ScrollBody';
import ServerSwitcher from '../../components/servers/ServerSwitcher';
import { CARD_GAP, WIDE_CONTENT_WIDTH } from '../../config/metrics';
import useActiveCar from '../../hooks/useActiveCar';
import useCars from '../../hooks/useCars';
import useObservable from '../../hooks/useObservable';
import useRefresh from '../../hooks/useRefresh';
import useSession from '../../hooks/useSession';

export default function DashboardScreen() {
  const { t } = useTranslation();
  const { cars, error } = useCars();
  const car = useActiveCar();
  const session = useSession();
  const cacheError = useObservable(session.cacheStatus).error;
  const { refresh, isRefreshing } = useRefresh();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  function renderContent() {
    if (car) {
      return <TileGrid key={`${session.key}/${car.id}`} carId={car.id} />;
    }
    if (error) {
      return <ServerErrorNotice error={error} onRetry={refresh} />;
    }
    if (cars) {
      return (
        <EmptyMessage
          icon="car-off"
          title={t('servers.noCars')}
          message={t('servers.noCarsAdvice')}
        />
      );
    }
    return <PanelSkeleton count={3} height={148} />;
  }

  return (
    <>
      <View aria-hidden={isSwitcherOpen} style={styles.screen}>
        <DashboardHeader
          cars={cars}
          car={car}
          isRefreshing={isRefreshing}
          onSwitchServer={() => setIsSwitcherOpen(true)}
          onRefresh={refresh}
        />
        <SafeAreaView edges={['left', 'right']} style={styles.body}>
          <ScrollBody
            contentContainerStyle={styles.content}
            refreshControl={<PullToRefresh onRefresh={refresh} />}
          >
            <ServerErrorNotice error={cacheError} />
            {renderContent()}
          </ScrollBody>
        </SafeAreaView>
      </View>
      {isSwitcherOpen && (
        <ServerSwitcher onClose={() => setIsSwitcherOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Its own stacking context, so that the header's zIndex stays below the sheet.
  screen: { flex: 1, zIndex: 0 },
  body: { flex: 1 },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: WIDE_CONTENT_WIDTH,
    paddingTop: CARD_GAP,
  },
});
