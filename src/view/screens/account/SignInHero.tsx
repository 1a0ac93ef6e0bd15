import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, HeroGradient, Logo, radius, spacing, useIsCompact } from '../../../design-system';

/** The brand above the form. Its compact layout is one row, so that Sign in stays on screen. */
export function SignInHero() {
  const { top } = useSafeAreaInsets();
  const isCompact = useIsCompact();
  return (
    <HeroGradient
      style={[
        styles.hero,
        isCompact && styles.compactHero,
        { paddingTop: top + (isCompact ? spacing.xl : 56) },
      ]}
    >
      <Logo />
      <AppText
        role="heading"
        variant={isCompact ? 'title' : 'display'}
        color="onHero"
        style={!isCompact && styles.name}
      >
        Tillside
      </AppText>
      {!isCompact && (
        <AppText color="onHeroMuted" style={styles.tagline}>
          Your customers, your team and your till, in one pocket.
        </AppText>
      )}
    </HeroGradient>
  );
}

const styles = StyleSheet.create({
  // The form overlaps the bottom radius.sheet points.
  hero: {
    borderRadius: 0,
    paddingHorizontal: spacing.xl,
    paddingBottom: radius.sheet + spacing.xxl,
  },
  compactHero: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.lg,
    paddingBottom: radius.sheet + spacing.xl,
  },
  name: { marginTop: spacing.xl },
  tagline: { maxWidth: 300, marginTop: spacing.sm, fontSize: 17, lineHeight: 24 },
});
