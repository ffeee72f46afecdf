import { useTranslation } from 'react-i18next';
import useCarStatus from '../../hooks/useCarStatus';
import useFormatter from '../../hooks/useFormatter';
import useNow from '../../hooks/useNow';
import { MINUTE_MS, SECOND_MS } from '../../utils/time';

const LAST_SEEN_THRESHOLD_MS = 5 * MINUTE_MS;

const selectLastSeenAt = status => status.lastSeenAt;

/** Inline text for the age of the car's status. */
export default function StatusAge({ carId }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow(5 * SECOND_MS);
  const lastSeenAt = useCarStatus(carId, selectLastSeenAt).data;
  if (lastSeenAt === null) {
    return t('dashboard.age.none');
  }
  if (now - lastSeenAt < MINUTE_MS) {
    return t('dashboard.age.justNow');
  }
  const age = formatter.formatAge(lastSeenAt, now);
  return t(
    now - lastSeenAt > LAST_SEEN_THRESHOLD_MS
      ? 'dashboard.age.lastSeen'
      : 'dashboard.age.updated',
    { age },
  );
}
