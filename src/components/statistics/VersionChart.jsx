import { useTranslation } from 'react-i18next';
import BarChart from '../charts/BarChart';
import ChartPanel from '../charts/ChartPanel';

const MAX_BAR_COUNT = 12;

/** Plots the efficiency of the newest `versions` (newest first), oldest on the left. */
export default function VersionChart({ versions }) {
  const { t } = useTranslation();
  const title = t('statistics.software.chart');
  const bars = versions
    .filter(version => version.efficiencyWhKm !== null)
    .slice(0, MAX_BAR_COUNT)
    .reverse()
    .map(version => ({ label: version.name, value: version.efficiencyWhKm }));
  if (bars.length === 0) {
    return null;
  }
  return (
    <ChartPanel title={title}>
      <BarChart label={title} bars={bars} yKind="efficiency" />
    </ChartPanel>
  );
}
