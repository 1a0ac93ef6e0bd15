import type { ReactNode } from 'react';
import { ConfirmProvider } from './ConfirmProvider';
import { SheetProvider } from './SheetProvider';
import { ToastProvider } from './ToastProvider';

interface OverlayProviderProps {
  /** A change mounts children, sheets and confirmations again. A toast stays. */
  resetKey?: string;
  children: ReactNode;
}

/**
 * Hosts sheets, confirmations and toasts. Mount it inside GestureHandlerRootView, SafeAreaProvider,
 * KeyboardProvider and ThemeProvider, and inside every provider that a sheet's content reads.
 */
export function OverlayProvider({ resetKey, children }: OverlayProviderProps) {
  return (
    <ToastProvider>
      <ConfirmProvider key={resetKey}>
        <SheetProvider>{children}</SheetProvider>
      </ConfirmProvider>
    </ToastProvider>
  );
}
