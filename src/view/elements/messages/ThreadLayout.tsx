import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

/** Fills the space below a header and keeps its last child, the composer, above the keyboard. */
export function ThreadLayout({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.layout}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
});
