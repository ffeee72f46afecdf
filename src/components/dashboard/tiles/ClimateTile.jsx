import { useTranslation } from 'react-i18next';
import useFormatter from '../../../hooks/useFormatter';
import Figure from '../../common/Figure';
import MetricPanel from '../../common/MetricPanel';
import { joinCaption } from '../tileCaptions';

export default function ClimateTile({ icon, title, status }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { insideTempC, outsideTempC, climateOn } = status;
  const caption = joinCaption([
    outsideTempC !== null &&
      t('dashboard.climate.outside', {
        temperature: formatQuantity('temperature', outsideTempC),
      }),
    climateOn !== null &&
      t(climateOn ? 'dashboard.climate.on' : 'dashboard.climate.off'),
  ]);
  return (
    <MetricPanel
      icon={climateOn ? 'fan' : icon}
      label={title}
      caption={caption || t('dashboard.notReported')}
    >
      <Figure
        kind="temperature"
        value={insideTempC}
        suffix={insideTempC !== null && t('dashboard.climate.inside')}
      />
    </MetricPanel>
  );
}
