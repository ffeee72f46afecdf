import { useTranslation } from 'react-i18next';
import { WIDE_CONTENT_WIDTH } from '../../config/metrics';
import useRefresh from '../../hooks/useRefresh';
import GlyphButton from '../common/GlyphButton';
import OfflineBadge from '../common/OfflineBadge';
import SyncNotice from '../history/SyncNotice';
import Page from '../layout/Page';
import PullToRefresh from '../layout/PullToRefresh';
import ScrollBody from '../layout/ScrollBody';

/** The frame of Statistics and of each insight. With `isFullRead`, a refresh rereads the whole history. */
export default function StatisticsPage({ title, isFullRead, children }) {
  const { t } = useTranslation();
  const { refresh, isRefreshing } = useRefresh({ isFullRead });
  const actions = (
    <>
      <OfflineBadge />
      <GlyphButton
        icon="refresh"
        label={t('common.refresh')}
        isBusy={isRefreshing}
        disabled={isRefreshing}
        onPress={refresh}
      />
    </>
  );
  return (
    <Page title={title} actions={actions} maxWidth={WIDE_CONTENT_WIDTH}>
      <ScrollBody
        // Lets a keyboard scroll the insights that contain no control.
        tabIndex={0}
        refreshControl={<PullToRefresh onRefresh={refresh} />}
      >
        <SyncNotice />
        {children}
      </ScrollBody>
    </Page>
  );
}
