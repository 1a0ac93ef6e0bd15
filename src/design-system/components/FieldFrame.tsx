import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../accessibility/announcements';
import { spacing } from '../tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface FieldFrameProps {
  label: string;
  /** Replaces hint. */
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label above a form control, and the error or hint below it. */
export function FieldFrame({ label, error, hint, style, children }: FieldFrameProps) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={[styles.field, style]}>
      <AppText variant="detailStrong" color="tertiary" style={styles.inset}>
        {label}
      </AppText>
      {children}
      {error ? (
        <View accessible role="alert" style={[styles.error, styles.inset]}>
          <Icon icon={CircleAlert} size={16} color="error" />
          <AppText variant="detail" color="error" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      ) : (
        Boolean(hint) && (
          <AppText variant="detail" color="tertiary" style={styles.inset}>
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inset: { paddingHorizontal: spacing.xs },
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flex: 1 },
});
