import { useTranslation } from 'react-i18next';
import { calculateChangePercent } from '../../analytics/monthlyTotals';
import useFormatter from '../../hooks/useFormatter';
import BarChart from '../charts/BarChart';
import ChartPanel from '../charts/ChartPanel';
import Figure from '../common/Figure';
import Columns from '../layout/Columns';
import InsightHeadline from './InsightHeadline';
import ListPanel from '../common/ListPanel';
import PartialLabel from './PartialLabel';

const FACTOR_ICONS = { temperature: 'thermometer', speed: 'speedometer' };

/** Shows the `summary` of buildEfficiencyBands. `factor` is also the quantity of its bounds. */
export default function EfficiencyBandPanels({ factor, summary }) {
  const { t } = useTranslation();
  const { formatQuantity, getUnit, splitQuantity } = useFormatter();
  const { bands, best, worst } = summary;
  const unit = getUnit(factor);
  const formatBounds = band => ({
    from: splitQuantity(factor, band.from).value,
    to: splitQuantity(factor, band.to).value,
  });
  const getBandName = band =>
    t('statistics.efficiency.band', { ...formatBounds(band), unit });

  const chartTitle = t(`statistics.efficiency.${factor}.chart`, { unit });
  const bars = bands.map(band => ({
    value: band.efficiencyWhKm,
    label: t('statistics.efficiency.shortBand', formatBounds(band)),
    title: getBandName(band),
  }));
  const facts = [
    {
      label: t('statistics.efficiency.worst', { band: getBandName(worst) }),
      kind: 'efficiency',
      value: worst.efficiencyWhKm,
    },
    {
      label: t('statistics.efficiency.difference'),
      kind: 'percent',
      value: calculateChangePercent(worst.efficiencyWhKm, best.efficiencyWhKm),
    },
  ];
  const describeBand = band => ({
    title: getBandName(band),
    value: formatQuantity('longDistance', band.rangeKm),
    caption: t('statistics.efficiency.sample', {
      count: band.driveCount,
      distance: formatQuantity('longDistance', band.distanceKm),
    }),
    valueCaption: formatQuantity('efficiency', band.efficiencyWhKm),
  });

  return (
    <Columns>
      <>
        <InsightHeadline
          icon={FACTOR_ICONS[factor]}
          label={t('statistics.efficiency.headline')}
          caption={t(`statistics.efficiency.${factor}.best`, {
            band: getBandName(best),
          })}
          facts={facts}
        >
          <Figure
            kind="efficiency"
            value={best.efficiencyWhKm}
            variant="display"
          />
          <PartialLabel kinds={['drives']} />
        </InsightHeadline>
        <ChartPanel title={chartTitle}>
          <BarChart label={chartTitle} bars={bars} yKind="efficiency" />
        </ChartPanel>
      </>
      <ListPanel
        title={t('statistics.efficiency.ranges')}
        items={bands}
        describeItem={describeBand}
        initialCount={bands.length}
      />
    </Columns>
  );
}
