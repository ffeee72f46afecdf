import { useTranslation } from 'react-i18next';
import useFormatter from '../../hooks/useFormatter';
import BarChart from '../charts/BarChart';
import ChartPanel from '../charts/ChartPanel';
import buildMonthBar from './buildMonthBar';

const MAX_BAR_COUNT = 12;

/** Plots the newest `months` of summarizeParkedDrain. */
export default function ParkedDrainChart({ months }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const title = t('statistics.drain.chart');
  const bars = months
    .slice(-MAX_BAR_COUNT)
    .map(drain => buildMonthBar(formatter, drain.month, drain.percentPerDay));
  return (
    <ChartPanel title={title}>
      <BarChart label={title} bars={bars} yKind="precisePercent" />
    </ChartPanel>
  );
}
