import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  isAddressError,
  isCancellation,
  isCredentialError,
} from '../../api/errorKinds';
import useSession from '../../hooks/useSession';
import ErrorNotice from './ErrorNotice';

/** An ErrorNotice for the active server, leading to its editor where that is the fix. */
export default function ServerErrorNotice({ error, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { server } = useSession();
  if (isCancellation(error)) {
    return null;
  }
  const editAction = {
    label: t(
      isCredentialError(error) ? 'errors.editCredentials' : 'errors.editServer',
    ),
    onPress: () => navigation.navigate('ServerEditor', { serverId: server.id }),
  };
  const actions =
    isCredentialError(error) || isAddressError(error) ? [editAction] : [];
  return (
    <ErrorNotice
      error={error}
      host={server.host}
      onRetry={onRetry}
      actions={actions}
    />
  );
}
