import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TAGS, findRule } from '../../analytics/tags';
import useLogbook from '../../hooks/useLogbook';
import useLogbookDispatch from '../../hooks/useLogbookDispatch';
import { getRouteName } from '../../i18n/labels';
import { removeRule, saveRule } from '../../store/slices/logbookSlice';
import ActionButton from '../common/ActionButton';
import PromptDialog from '../common/PromptDialog';
import TagPicker from './TagPicker';

export default function RuleDialog({ route, onClose }) {
  const { t } = useTranslation();
  const dispatchForCar = useLogbookDispatch();
  const savedRule = findRule(useLogbook().rules, route);
  const [tag, setTag] = useState(savedRule?.tag);

  function dispatchAndClose(createAction) {
    dispatchForCar(createAction, { route, tag });
    onClose();
  }

  return (
    <PromptDialog
      title={getRouteName(t, route)}
      message={t('logbook.rules.method')}
      confirmLabel={t('common.save')}
      isConfirmDisabled={!tag}
      onConfirm={() => dispatchAndClose(saveRule)}
      onDismiss={onClose}
    >
      <TagPicker tags={TAGS} value={tag} onChange={setTag} />
      {savedRule && (
        <ActionButton
          mode="contained-tonal"
          label={t('logbook.rules.remove')}
          onPress={() => dispatchAndClose(removeRule)}
        />
      )}
    </PromptDialog>
  );
}
