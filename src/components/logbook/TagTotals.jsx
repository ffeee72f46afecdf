import { useNavigation } from '@react-navigation/native';
import { sum } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sumDrivesByTag } from '../../analytics/tags';
import useFormatter from '../../hooks/useFormatter';
import useHistoryRows from '../../hooks/useHistoryRows';
import useLogbook from '../../hooks/useLogbook';
import { getCalendarRange } from '../../utils/calendar';
import Panel from '../common/Panel';
import PillGroup from '../common/PillGroup';
import Typography from '../common/Typography';
import MissingDatesNotice from '../history/MissingDatesNotice';
import ListPanel from '../common/ListPanel';
import QueryFallback from '../common/QueryFallback';
import Stepper from '../common/Stepper';

const PERIOD_DATE_STYLES = { month: 'monthYear', year: 'year' };

/** Distance by tag for one month or year, leading to the drives behind each figure. */
export default function TagTotals() {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatter();
  const navigation = useNavigation();
  const logbook = useLogbook();
  const [period, setPeriod] = useState('month');
  const [selectedTime, setSelectedTime] = useState(() => Date.now());
  const range = getCalendarRange(selectedTime, period);
  const rowsQuery = useHistoryRows({ range, kinds: ['drives'] });
  const tagTotals = sumDrivesByTag(logbook, rowsQuery.data?.drives ?? []);
  const totalKm = sum(tagTotals, totals => totals.distanceKm);

  function describeTotals({ tag, distanceKm, driveCount }) {
    const fraction = totalKm > 0 ? distanceKm / totalKm : 0;
    return {
      title: t(`logbook.tags.names.${tag}`),
      value: formatQuantity('distance', distanceKm),
      caption: t('common.driveCount', { count: driveCount }),
      valueCaption: formatQuantity('percent', fraction * 100),
      barFraction: fraction,
      onPress: () => navigation.navigate('Drives', { filter: { range, tag } }),
    };
  }

  return (
    <>
      <Panel style={styles.period}>
        <Stepper
          previous={{
            label: t(`logbook.tags.periods.${period}.previous`),
            onPress: () => setSelectedTime(range.from - 1),
          }}
          next={{
            label: t(`logbook.tags.periods.${period}.next`),
            disabled: range.to > Date.now(),
            onPress: () => setSelectedTime(range.to),
          }}
        >
          <PillGroup
            label={t('logbook.tags.period')}
            options={Object.keys(PERIOD_DATE_STYLES).map(value => ({
              value,
              label: t(`logbook.tags.periods.${value}.name`),
            }))}
            value={period}
            onChange={setPeriod}
          />
          <Typography aria-live="polite" variant="subtitle">
            {formatDate(PERIOD_DATE_STYLES[period], range.from)}
          </Typography>
        </Stepper>
      </Panel>
      {rowsQuery.data ? (
        <>
          <MissingDatesNotice ranges={rowsQuery.data.missingRanges} />
          <ListPanel
            title={t('logbook.tags.totals')}
            items={tagTotals}
            describeItem={describeTotals}
          />
        </>
      ) : (
        <QueryFallback query={rowsQuery} count={1} height={380} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  period: { paddingBottom: 24 },
});
