import { useTranslation } from 'react-i18next';
import { getLockState } from '../../../i18n/labels';
import Figure from '../../common/Figure';
import MetricPanel from '../../common/MetricPanel';

const LOCK_ICONS = {
  locked: { icon: 'lock', iconColor: 'primary' },
  unlocked: { icon: 'lock-open-variant', iconColor: 'warning' },
  unknown: { icon: 'lock-question', iconColor: 'muted' },
};

function describeSentry(t, sentry) {
  if (sentry === null) {
    return t('dashboard.security.sentryUnknown');
  }
  return t(
    sentry ? 'dashboard.security.sentryOn' : 'dashboard.security.sentryOff',
  );
}

export default function SecurityTile({ status }) {
  const { t } = useTranslation();
  const lockState = getLockState(status.locked);
  return (
    <MetricPanel
      {...LOCK_ICONS[lockState]}
      label={t(`common.lockState.${lockState}`)}
      caption={describeSentry(t, status.sentry)}
    >
      <Figure kind="longDistance" value={status.odometerKm} />
    </MetricPanel>
  );
}
