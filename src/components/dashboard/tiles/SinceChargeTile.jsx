import { useTranslation } from 'react-i18next';
import useTotalsSinceCharge from '../../../hooks/useTotalsSinceCharge';
import DriveTotalsPanel from '../DriveTotalsPanel';
import { describeCoverage, describeMissingData } from '../tileCaptions';
import UnknownPanel from '../UnknownPanel';

// Bounds the read for a car whose charges are not logged.
const SEARCH_DAY_COUNT = 90;

export default function SinceChargeTile({ icon, title }) {
  const { t } = useTranslation();
  const { data, error } = useTotalsSinceCharge(SEARCH_DAY_COUNT);
  if (!data) {
    const caption = describeMissingData(t, error);
    return <UnknownPanel icon={icon} title={title} caption={caption} />;
  }
  const { charge, totals, coverage } = data;
  if (!charge) {
    const caption =
      describeCoverage(t, coverage) ??
      t('dashboard.sinceCharge.none', { count: SEARCH_DAY_COUNT });
    return <UnknownPanel icon={icon} title={title} caption={caption} />;
  }
  return (
    <DriveTotalsPanel
      icon={icon}
      title={title}
      range={{ from: charge.startAt }}
      totals={totals}
      coverage={coverage}
    />
  );
}
