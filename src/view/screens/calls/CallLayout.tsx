import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, sizes, spacing, useBottomInset, useIsCompact } from '../../../design-system';
import { CallerAvatar } from './CallerAvatar';

interface CallLayoutProps {
  customerName: string;
  isRinging?: boolean;
  header?: ReactNode;
  /** Stays on screen while `children` scroll. */
  footer: ReactNode;
  children: ReactNode;
}

/** Keeps the caller in the same position from the ring to the end of the call. */
export function CallLayout({
  customerName,
  isRinging = false,
  header,
  footer,
  children,
}: CallLayoutProps) {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isCompact = useIsCompact();
  const margin = isCompact ? 0 : spacing.xxl;

  return (
    <View
      style={[styles.layout, { paddingTop: top + spacing.sm, paddingBottom: bottomInset + margin }]}
    >
      <View style={styles.header}>{header}</View>
      <ScrollView
        tabIndex={0}
        style={styles.scrollView}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingTop: margin }]}
      >
        <CallerAvatar name={customerName} size={isCompact ? 64 : 116} isRinging={isRinging} />
        <AppText
          role="heading"
          variant={isCompact ? 'section' : 'title'}
          color="onHero"
          align="center"
        >
          {customerName}
        </AppText>
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.screen,
  },
  // The overlay gives this view the initial focus, which must not draw a frame around it.
  scrollView: { outlineStyle: 'solid', outlineWidth: 0 },
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
  },
  footer: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.screen },
});
