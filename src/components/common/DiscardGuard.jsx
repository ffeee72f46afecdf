import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import DiscardDialog from './DiscardDialog';

/** Asks before the screen is left while `hasUnsavedChanges` is true. */
export default function DiscardGuard({ hasUnsavedChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasUnsavedChanges, event =>
    setBlockedAction(event.data.action),
  );

  if (!blockedAction) {
    return null;
  }
  return (
    <DiscardDialog
      onConfirm={() => navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
