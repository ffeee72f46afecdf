import { useTranslation } from 'react-i18next';
import EmptyMessage from '../common/EmptyMessage';
import { INSIGHTS } from './insightTable';

/** Says what the insight called `name` needs. `values` fill that message's placeholders. */
export default function InsufficientData({ name, values }) {
  const { t } = useTranslation();
  return (
    <EmptyMessage
      icon={INSIGHTS[name].icon}
      title={t('statistics.insufficientData')}
      message={t(`statistics.${name}.needs`, values)}
    />
  );
}
