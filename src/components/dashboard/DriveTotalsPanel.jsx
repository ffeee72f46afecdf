import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { omitUnconfirmedZero } from '../../analytics/recentUse';
import useFormatter from '../../hooks/useFormatter';
import Figure from '../common/Figure';
import MetricPanel from '../common/MetricPanel';
import { describeDriveTotals } from './tileCaptions';

/** Shows the `totals` of the drives in `range`, and opens their list. */
export default function DriveTotalsPanel({
  icon,
  title,
  range,
  totals,
  coverage,
}) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const filter = totals.driveCount > 0 ? { range } : {};
  return (
    <MetricPanel
      icon={icon}
      label={title}
      caption={describeDriveTotals(t, formatter, { totals, coverage })}
      onPress={() => navigation.navigate('Drives', { filter })}
    >
      <Figure
        kind="distance"
        value={omitUnconfirmedZero(totals.distanceKm, coverage)}
      />
    </MetricPanel>
  );
}
