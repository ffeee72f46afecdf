import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/labels';
import Notice from './Notice';

/** Shows `error` with its next step, or nothing when it is null. */
export default function ErrorNotice({ error, host, onRetry, actions = [] }) {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  const retryActions = onRetry
    ? [{ label: t('common.retry'), onPress: () => onRetry() }]
    : [];
  return (
    <Notice
      tone="error"
      {...describeError(t, error, host)}
      actions={[...actions, ...retryActions]}
    />
  );
}
