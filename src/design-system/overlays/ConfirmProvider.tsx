import { createContext, useCallback, useContext, useRef, useState, type ReactNode } from 'react';
import { Button } from '../components/Button';
import { Dialog } from './Dialog';

export interface ConfirmOptions {
  title: string;
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  // options outlives isVisible, so the dialog keeps its content while it fades out.
  const [options, setOptions] = useState<ConfirmOptions>();
  const [isVisible, setIsVisible] = useState(false);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(undefined);

  const confirm = useCallback<Confirm>(nextOptions => {
    resolveRef.current?.(false);
    setOptions(nextOptions);
    setIsVisible(true);
    return new Promise(resolve => {
      resolveRef.current = resolve;
    });
  }, []);

  function closeDialog(isConfirmed: boolean) {
    setIsVisible(false);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {options && (
        <Dialog
          isVisible={isVisible}
          onClose={() => closeDialog(false)}
          title={options.title}
          text={options.text}
        >
          <Button
            label={options.confirmLabel}
            variant={options.isDestructive ? 'danger' : 'primary'}
            onPress={() => closeDialog(true)}
          />
          <Button
            label={options.cancelLabel ?? 'Cancel'}
            variant="secondary"
            onPress={() => closeDialog(false)}
          />
        </Dialog>
      )}
    </ConfirmContext>
  );
}

/** Returns confirm, which resolves to false if the dialog is dismissed or replaced by a later one. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm must be called inside OverlayProvider');
  }
  return confirm;
}
