import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm, type ConfirmOptions } from '../design-system';

export const DISCARD_CHANGES_PROMPT: ConfirmOptions = {
  title: 'Discard your changes?',
  text: "They haven't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before the user leaves a screen that has unsaved changes.
 * Returns a function that leaves without asking, for use after a save.
 */
export function useConfirmLeave(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave = isSavedRef.current || (await confirm(DISCARD_CHANGES_PROMPT));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isSavedRef.current = true;
    navigation.goBack();
  };
}
