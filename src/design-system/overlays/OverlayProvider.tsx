import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { ConfirmProvider } from './ConfirmProvider';
import { ToastProvider } from './ToastProvider';

/**
 * Hosts sheets, confirmations and toasts. Mount it inside GestureHandlerRootView, SafeAreaProvider,
 * KeyboardProvider and ThemeProvider, and inside every provider that a sheet's content reads.
 */
export function OverlayProvider({ children }: { children: ReactNode }) {
  return (
    <ToastProvider>
      <ConfirmProvider>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </ConfirmProvider>
    </ToastProvider>
  );
}
