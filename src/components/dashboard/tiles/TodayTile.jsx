import { useTranslation } from 'react-i18next';
import useRecentDays from '../../../hooks/useRecentDays';
import DriveTotalsPanel from '../DriveTotalsPanel';
import { describeMissingData } from '../tileCaptions';
import UnknownPanel from '../UnknownPanel';

export default function TodayTile({ icon, title }) {
  const { t } = useTranslation();
  const { data: days, error } = useRecentDays(1);
  if (!days) {
    const caption = describeMissingData(t, error);
    return <UnknownPanel icon={icon} title={title} caption={caption} />;
  }
  const [{ range, totals, coverage }] = days;
  return (
    <DriveTotalsPanel
      icon={icon}
      title={title}
      range={range}
      totals={totals}
      coverage={coverage.drives}
    />
  );
}
