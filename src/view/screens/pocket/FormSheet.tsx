import { useState, type ReactNode } from 'react';
import { Sheet, useConfirm } from '../../../design-system';
import { DISCARD_CHANGES_PROMPT } from '../../../hooks/useConfirmLeave';

interface FormSheetProps {
  title: string;
  onClose(): void;
  /** Renders the form, which reports through `onDirtyChange` whether it has unsaved changes. */
  children(onDirtyChange: (isDirty: boolean) => void): ReactNode;
}

/** A sheet that asks before it discards the changes in its form. */
export function FormSheet({ title, onClose, children }: FormSheetProps) {
  const confirm = useConfirm();
  const [isDirty, setIsDirty] = useState(false);

  async function requestClose() {
    if (!isDirty || (await confirm(DISCARD_CHANGES_PROMPT))) {
      onClose();
    }
  }

  return (
    <Sheet isVisible title={title} hasUnsavedChanges={isDirty} onClose={requestClose}>
      {children(setIsDirty)}
    </Sheet>
  );
}
