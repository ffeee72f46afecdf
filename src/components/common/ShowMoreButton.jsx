import { useTranslation } from 'react-i18next';
import ActionButton from './ActionButton';

/** Renders nothing while `onPress` is null (see useVisibleItems). */
export default function ShowMoreButton({ onPress }) {
  const { t } = useTranslation();
  return (
    onPress && (
      <ActionButton
        mode="text"
        label={t('statistics.showMore')}
        onPress={onPress}
      />
    )
  );
}
