import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomBar, Button } from '../../../../design-system';
import type { Submission } from '../../../../hooks/useSubmit';

interface MinutesBarProps {
  deletion: Submission<[]>;
  isSaved?: boolean;
  /** The main button. */
  children: ReactNode;
}

export function MinutesBar({ deletion, isSaved = false, children }: MinutesBarProps) {
  return (
    <BottomBar style={styles.bar}>
      <Button
        variant="dangerOutline"
        label={isSaved ? 'Delete' : 'Discard'}
        isLoading={deletion.isSubmitting}
        onPress={deletion.submit}
      />
      <View style={styles.main}>{children}</View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap' },
  main: { flexGrow: 1 },
});
