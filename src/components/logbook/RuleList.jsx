import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findRule, listRoutes } from '../../analytics/tags';
import useHistoryRows from '../../hooks/useHistoryRows';
import useLogbook from '../../hooks/useLogbook';
import { getRouteName } from '../../i18n/labels';
import Notice from '../common/Notice';
import ListPanel from '../common/ListPanel';
import MethodNote from '../statistics/MethodNote';
import QueryFallback from '../common/QueryFallback';
import RuleDialog from './RuleDialog';

export default function RuleList() {
  const { t } = useTranslation();
  const { rules } = useLogbook();
  const [editedRoute, setEditedRoute] = useState(null);
  const rowsQuery = useHistoryRows({ kinds: ['drives'], isCacheOnly: true });
  const drives = rowsQuery.data?.drives;
  const routes = useMemo(() => listRoutes(drives ?? []), [drives]);
  const describeRoute = (route, caption) => ({
    title: getRouteName(t, route),
    caption,
    onPress: () => setEditedRoute(route),
  });

  return (
    <>
      <ListPanel
        title={t('logbook.rules.title')}
        items={rules}
        describeItem={rule =>
          describeRoute(rule, t(`logbook.tags.names.${rule.tag}`))
        }
      />
      <ListPanel
        title={t('logbook.rules.add')}
        items={routes.filter(route => !findRule(rules, route))}
        initialCount={5}
        describeItem={route =>
          describeRoute(
            route,
            t('common.driveCount', { count: route.driveCount }),
          )
        }
      />
      {drives && routes.length + rules.length === 0 && (
        <Notice
          title={t('logbook.rules.empty')}
          message={t('logbook.rules.emptyAdvice')}
        />
      )}
      {!drives && <QueryFallback query={rowsQuery} count={1} />}
      <MethodNote text={t('logbook.rules.method')} />
      {editedRoute && (
        <RuleDialog route={editedRoute} onClose={() => setEditedRoute(null)} />
      )}
    </>
  );
}
