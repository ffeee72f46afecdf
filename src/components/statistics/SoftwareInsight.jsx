import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MIN_VERSION_DISTANCE_KM,
  buildVersionHistory,
  calculateTypicalUpdateInterval,
} from '../../analytics/softwareVersions';
import useFormatter from '../../hooks/useFormatter';
import Typography from '../common/Typography';
import Columns from '../layout/Columns';
import InsightHeadline from './InsightHeadline';
import InsufficientData from './InsufficientData';
import ListPanel from '../common/ListPanel';
import MethodNote from './MethodNote';
import VersionChart from './VersionChart';
import { INSIGHTS } from './insightTable';

export default function SoftwareInsight({ updates, dayTotals }) {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatter();
  const versions = useMemo(
    () =>
      buildVersionHistory({ updates, dayTotals, now: Date.now() }).map(
        entry => ({
          ...entry,
          name: entry.version ?? t('statistics.software.unknownVersion'),
        }),
      ),
    [updates, dayTotals, t],
  );
  if (versions.length === 0) {
    return <InsufficientData name="software" />;
  }

  const [currentVersion] = versions;
  const facts = [
    {
      label: t('statistics.software.updateCount'),
      kind: 'count',
      value: versions.length,
    },
    {
      label: t('statistics.software.interval'),
      kind: 'count',
      value: calculateTypicalUpdateInterval(versions),
    },
  ];
  const describeVersion = version => ({
    title: version.name,
    value: t('statistics.software.dayCount', { count: version.dayCount }),
    caption: [
      formatDate('date', version.installedAt),
      formatQuantity('longDistance', version.distanceKm),
    ].join(' · '),
    valueCaption: formatQuantity('efficiency', version.efficiencyWhKm),
  });

  return (
    <>
      <Columns>
        <>
          <InsightHeadline
            icon={INSIGHTS.software.icon}
            label={t('statistics.software.headline')}
            caption={t('statistics.software.installed', {
              date: formatDate('date', currentVersion.installedAt),
            })}
            facts={facts}
          >
            <Typography variant="display">{currentVersion.name}</Typography>
          </InsightHeadline>
          <VersionChart versions={versions} />
        </>
        <ListPanel
          title={t('statistics.software.versions')}
          items={versions}
          describeItem={describeVersion}
          initialCount={6}
        />
      </Columns>
      <MethodNote
        text={t('statistics.software.method', {
          distance: formatQuantity('longDistance', MIN_VERSION_DISTANCE_KM),
        })}
        range={{ from: versions.at(-1).installedAt, to: Date.now() }}
      />
    </>
  );
}
