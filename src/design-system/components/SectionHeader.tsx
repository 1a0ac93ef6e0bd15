import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, spacing } from '../tokens';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';

interface SectionHeaderProps {
  title: string;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

/** Includes its own vertical spacing, so it needs no gap above or below. */
export function SectionHeader({ title, action, style }: SectionHeaderProps) {
  return (
    <View style={[styles.header, style]}>
      <AppText role="heading" variant="detailStrong" color="tertiary" style={styles.title}>
        {title}
      </AppText>
      {action && <Button {...action} variant="text" size="small" />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
    paddingLeft: spacing.xs,
  },
  title: { flex: 1 },
});
