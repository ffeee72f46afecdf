import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ErrorNotice from '../../components/common/ErrorNotice';
import PanelSkeleton from '../../components/common/PanelSkeleton';
import Page from '../../components/layout/Page';
import ScrollBody from '../../components/layout/ScrollBody';
import ServerForm from '../../components/servers/ServerForm';
import useSavedCredential from '../../hooks/useSavedCredential';
import { selectServers } from '../../store/slices/serversSlice';

export default function ServerEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const servers = useSelector(selectServers);
  // Captured once, so that saving or deleting does not change the form as it closes.
  const [server] = useState(
    servers.find(({ id }) => id === route.params?.serverId) ?? null,
  );
  const { isLoaded, credential, error, loadCredential } =
    useSavedCredential(server);
  const openDashboard = useCallback(() => navigation.popToTop(), [navigation]);

  return (
    <Page title={t(server ? 'servers.editTitle' : 'servers.addTitle')}>
      {isLoaded ? (
        <ServerForm
          saved={{ server, credential }}
          focusedField={route.params?.focusedField}
          onSaved={openDashboard}
          onDeleted={navigation.goBack}
        />
      ) : (
        <ScrollBody>
          {error ? (
            <ErrorNotice error={error} onRetry={loadCredential} />
          ) : (
            <PanelSkeleton count={2} height={220} />
          )}
        </ScrollBody>
      )}
    </Page>
  );
}
