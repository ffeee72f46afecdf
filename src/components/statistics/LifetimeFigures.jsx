import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getMetricValue } from '../../analytics/monthlyTotals';
import Figure from '../common/Figure';
import MetricPanel from '../common/MetricPanel';
import EstimateNote from '../logbook/EstimateNote';
import Columns from '../layout/Columns';
import PartialLabel from './PartialLabel';
import { METRICS } from './metricTable';

const MIN_PANEL_WIDTH = 136;

export default function LifetimeFigures({ lifetime }) {
  const { t } = useTranslation();
  const captions = {
    distance: t('common.driveCount', { count: lifetime.driveCount }),
    efficiency: t('statistics.lifetime.average'),
    energy: t('common.chargeCount', { count: lifetime.chargeCount }),
    cost:
      lifetime.unpricedCount > 0
        ? t('statistics.lifetime.unpriced', { count: lifetime.unpricedCount })
        : t('statistics.lifetime.allPriced'),
  };

  function renderMetric(metric) {
    const { icon, quantity, rowKind } = METRICS[metric];
    const label = t(`statistics.lifetime.${metric}`);
    return (
      <MetricPanel
        key={metric}
        role="group"
        aria-label={label}
        icon={icon}
        label={label}
        caption={captions[metric]}
      >
        <Figure kind={quantity} value={getMetricValue(lifetime, metric)} />
        <PartialLabel kinds={[rowKind]} />
        {metric === 'cost' && <EstimateNote />}
      </MetricPanel>
    );
  }

  // Nested pairs wrap into four, two or one column, never three and one.
  return (
    <Columns>
      <Columns minWidth={MIN_PANEL_WIDTH} style={styles.pair}>
        {['distance', 'efficiency'].map(renderMetric)}
      </Columns>
      <Columns minWidth={MIN_PANEL_WIDTH} style={styles.pair}>
        {['energy', 'cost'].map(renderMetric)}
      </Columns>
    </Columns>
  );
}

const styles = StyleSheet.create({
  pair: { flexGrow: 1, alignContent: 'stretch' },
});
