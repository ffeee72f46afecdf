import { useTranslation } from 'react-i18next';
import Figure from '../../common/Figure';
import MetricPanel from '../../common/MetricPanel';
import Typography from '../../common/Typography';
import ReadingRow from '../ReadingRow';
import { joinCaption } from '../tileCaptions';

export default function TyresTile({ icon, title, status }) {
  const { t } = useTranslation();
  const getPositionName = tyre =>
    t(`dashboard.tyres.positions.${tyre.position}`);
  const warnedTyres = status.tyres.filter(tyre => tyre.hasWarning);
  const hasWarning = warnedTyres.length > 0;
  const readings = status.tyres.map(tyre => ({
    label: getPositionName(tyre),
    value: (
      <Figure
        kind="pressure"
        value={tyre.pressureBar}
        variant="title"
        color={tyre.hasWarning ? 'warning' : 'text'}
      />
    ),
  }));
  return (
    <MetricPanel
      icon={hasWarning ? 'car-tire-alert' : icon}
      iconColor={hasWarning ? 'warning' : 'primary'}
      label={title}
    >
      <ReadingRow readings={readings} />
      {hasWarning && (
        <Typography variant="label" color="warning">
          {t('dashboard.tyres.warning', {
            positions: joinCaption(warnedTyres.map(getPositionName)),
          })}
        </Typography>
      )}
    </MetricPanel>
  );
}
