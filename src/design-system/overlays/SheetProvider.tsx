import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useReducer, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

const SheetCountContext = createContext<((delta: number) => void) | null>(null);

/**
 * Renders sheets above children, and hides children from TalkBack while a sheet is open. On iOS the
 * sheet's accessibilityViewIsModal has that effect.
 */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [sheetCount, changeSheetCount] = useReducer(
    (count: number, delta: number) => count + delta,
    0,
  );
  const isHidden = Platform.OS === 'android' && sheetCount > 0;
  return (
    <SheetCountContext value={changeSheetCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
          style={styles.background}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useRegisterOpenSheet(): void {
  const changeSheetCount = use(SheetCountContext);
  useEffect(() => {
    changeSheetCount?.(1);
    return () => changeSheetCount?.(-1);
  }, [changeSheetCount]);
}

const styles = StyleSheet.create({ background: { flex: 1 } });
