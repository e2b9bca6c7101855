import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from './useConfirm';

/** Asks before a screen with unsaved changes is left. Returns the way out once they are saved. */
export function useLeaveGuard(hasChanges: boolean, message: string): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await confirm({
        title: 'Discard your changes?',
        message,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
    if (navigation.isFocused()) navigation.goBack();
  };
}
