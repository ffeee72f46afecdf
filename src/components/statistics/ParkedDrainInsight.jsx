import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_ODOMETER_CHANGE_KM,
  MIN_STOP_COUNT,
  MIN_STOP_HOURS,
  findParkedStops,
  summarizeParkedDrain,
} from '../../analytics/parkedDrain';
import useActiveCar from '../../hooks/useActiveCar';
import useFormatter from '../../hooks/useFormatter';
import { getPlaceName } from '../../i18n/labels';
import Figure from '../common/Figure';
import Columns from '../layout/Columns';
import InsightHeadline from './InsightHeadline';
import InsufficientData from './InsufficientData';
import ListPanel from '../common/ListPanel';
import MethodNote from './MethodNote';
import ParkedDrainChart from './ParkedDrainChart';
import PartialLabel from './PartialLabel';
import { INSIGHTS } from './insightTable';

export default function ParkedDrainInsight({ rows }) {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatter();
  const { efficiencyKwhPerKm } = useActiveCar();
  const drain = useMemo(
    () => summarizeParkedDrain(findParkedStops(rows), efficiencyKwhPerKm),
    [rows, efficiencyKwhPerKm],
  );
  const thresholds = {
    minimum: MIN_STOP_COUNT,
    hours: MIN_STOP_HOURS,
    distance: formatQuantity('distance', MAX_ODOMETER_CHANGE_KM),
  };
  if (!drain) {
    return <InsufficientData name="drain" values={thresholds} />;
  }

  const facts = [
    { label: t('statistics.drain.power'), kind: 'watts', value: drain.watts },
    {
      label: t('statistics.drain.rangePerDay'),
      kind: 'distance',
      value: drain.rangeKmPerDay,
    },
  ];
  const describeStop = stop => ({
    title: getPlaceName(t, stop.address),
    value: t('statistics.drain.perDay', {
      percent: formatQuantity('precisePercent', stop.percentPerDay),
    }),
    caption: t('statistics.drain.stop', {
      date: formatDate('date', stop.from),
      percent: formatQuantity('precisePercent', stop.lostPercent),
      duration: formatQuantity('duration', stop.durationMin),
    }),
    valueCaption: formatQuantity('watts', stop.watts),
  });

  return (
    <>
      <Columns>
        <>
          <InsightHeadline
            icon={INSIGHTS.drain.icon}
            label={t('statistics.drain.headline')}
            caption={t('statistics.drain.average', { count: drain.stopCount })}
            facts={facts}
          >
            <Figure
              kind="precisePercent"
              value={drain.percentPerDay}
              variant="display"
            />
            <PartialLabel />
          </InsightHeadline>
          <ParkedDrainChart months={drain.months} />
        </>
        <ListPanel
          title={t('statistics.drain.worstStops')}
          items={drain.worstStops}
          describeItem={describeStop}
        />
      </Columns>
      <MethodNote
        text={t('statistics.drain.method', thresholds)}
        range={drain.range}
      />
    </>
  );
}
