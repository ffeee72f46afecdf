import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ActionButton from '../../components/common/ActionButton';
import Page from '../../components/layout/Page';
import ScrollBody from '../../components/layout/ScrollBody';
import DeleteServerDialog from '../../components/servers/DeleteServerDialog';
import ServerRow from '../../components/servers/ServerRow';
import { selectServers } from '../../store/slices/serversSlice';

export default function ServerListScreen({ navigation }) {
  const { t } = useTranslation();
  const servers = useSelector(selectServers);
  const [serverToDelete, setServerToDelete] = useState(null);
  const closeDialog = () => setServerToDelete(null);

  return (
    <Page title={t('servers.title')}>
      <ScrollBody>
        {servers.map(server => (
          <ServerRow
            key={server.id}
            server={server}
            onPress={() => navigation.popToTop()}
            onEdit={() =>
              navigation.navigate('ServerEditor', { serverId: server.id })
            }
            onDelete={() => setServerToDelete(server)}
          />
        ))}
        <ActionButton
          mode="contained-tonal"
          icon="plus"
          label={t('servers.add')}
          onPress={() => navigation.navigate('ServerEditor')}
        />
      </ScrollBody>
      {serverToDelete && (
        <DeleteServerDialog
          server={serverToDelete}
          onDismiss={closeDialog}
          onDeleted={closeDialog}
        />
      )}
    </Page>
  );
}
