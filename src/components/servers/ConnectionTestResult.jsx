import { useTranslation } from 'react-i18next';
import { getCarName } from '../../i18n/labels';
import ErrorNotice from '../common/ErrorNotice';
import Notice from '../common/Notice';

export default function ConnectionTestResult({ cars, error, host }) {
  const { t } = useTranslation();
  if (error) {
    return (
      <>
        <ErrorNotice error={error} host={host} />
        <Notice tone="warning" message={t('servers.saveAnyway')} />
      </>
    );
  }
  if (cars.length === 0) {
    return (
      <Notice
        tone="warning"
        title={t('servers.noCars')}
        message={t('servers.noCarsAdvice')}
      />
    );
  }
  return (
    <Notice
      tone="success"
      title={t('servers.carsFound', { count: cars.length })}
      message={cars.map(car => getCarName(t, car)).join(', ')}
    />
  );
}
