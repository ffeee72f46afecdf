import { useTranslation } from 'react-i18next';
import { TAG_CHOICES } from '../../analytics/tags';
import PillGroup from '../common/PillGroup';

export default function TagPicker({ tags = TAG_CHOICES, value, onChange }) {
  const { t } = useTranslation();
  return (
    <PillGroup
      label={t('logbook.tags.label')}
      options={tags.map(tag => ({
        value: tag,
        label: t(`logbook.tags.names.${tag}`),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
