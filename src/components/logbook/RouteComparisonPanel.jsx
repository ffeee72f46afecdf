import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import compareWithRoute from '../../analytics/routeComparison';
import useFormatter from '../../hooks/useFormatter';
import useHistoryRows from '../../hooks/useHistoryRows';
import Figure from '../common/Figure';
import Panel from '../common/Panel';
import Typography from '../common/Typography';
import FigureGrid from '../details/FigureGrid';
import QueryFallback from '../common/QueryFallback';

// Efficiency has the longest label, so it takes the last column.
const QUANTITY_KINDS = {
  durationMin: 'minutes',
  energyKwh: 'energy',
  efficiencyWhKm: 'efficiency',
};

export default function RouteComparisonPanel({ drive }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const rowsQuery = useHistoryRows({ kinds: ['drives'], isCacheOnly: true });
  const drives = rowsQuery.data?.drives;
  const comparison = useMemo(
    () => compareWithRoute(drive, drives ?? []),
    [drive, drives],
  );
  if (!drives) {
    return <QueryFallback query={rowsQuery} count={1} height={132} />;
  }

  const figures = Object.entries(QUANTITY_KINDS)
    .filter(
      ([field]) =>
        comparison &&
        comparison.medians[field] !== null &&
        drive[field] !== null,
    )
    .map(([field, kind]) => {
      const difference = drive[field] - comparison.medians[field];
      const isAboveUsual =
        difference > 0 &&
        formatQuantity(kind, difference) !== formatQuantity(kind, 0);
      return {
        label: t('logbook.compare.usual', {
          value: formatQuantity(kind, comparison.medians[field]),
        }),
        element: (
          <Typography variant="title">
            {isAboveUsual && '+'}
            <Figure variant="title" kind={kind} value={difference} />
          </Typography>
        ),
      };
    });
  return (
    <Panel
      role="group"
      aria-label={t('logbook.compare.title')}
      style={styles.panel}
    >
      <Typography role="heading" aria-level={2} variant="subtitle">
        {t('logbook.compare.title')}
      </Typography>
      {comparison?.efficiencyRank && (
        <Typography color="primary">
          {t('logbook.compare.rank', {
            rank: comparison.efficiencyRank,
            total: comparison.rankedCount,
          })}
        </Typography>
      )}
      {comparison && <FigureGrid figures={figures} />}
      <Typography variant="caption" color="muted">
        {comparison
          ? t('logbook.compare.basis', { count: comparison.otherCount })
          : t('logbook.compare.noOtherDrives')}
      </Typography>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: 8 },
});
