import { useTranslation } from 'react-i18next';
import MetricPanel from '../../common/MetricPanel';
import StateText from '../StateText';
import { joinCaption } from '../tileCaptions';
import UnknownPanel from '../UnknownPanel';

export default function OpeningsTile({ icon, title, status }) {
  const { t } = useTranslation();
  const { openings } = status;
  if (openings === null) {
    const caption = t('dashboard.notReported');
    return <UnknownPanel icon={icon} title={title} caption={caption} />;
  }
  if (openings.length === 0) {
    return (
      <MetricPanel icon={icon} label={title}>
        <StateText>{t('dashboard.openings.closed')}</StateText>
      </MetricPanel>
    );
  }
  const names = openings.map(name => t(`dashboard.openings.names.${name}`));
  return (
    <MetricPanel
      icon={icon}
      iconColor="warning"
      label={title}
      caption={joinCaption(names)}
    >
      <StateText color="warning">{t('dashboard.openings.open')}</StateText>
    </MetricPanel>
  );
}
