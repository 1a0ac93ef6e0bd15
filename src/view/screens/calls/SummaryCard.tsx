import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { AppText, brandColors, Icon, radius, spacing } from '../../../design-system';

/** What the caller has told the AI voice assistant. */
export function SummaryCard({ summary }: { summary: string }) {
  if (summary === '') {
    return null;
  }
  return (
    <View accessible style={styles.card}>
      <View style={styles.title}>
        <Icon icon={Sparkles} size={14} color="gold" />
        <AppText variant="detailStrong" color="gold">
          So far
        </AppText>
      </View>
      <AppText color="onHero">{summary}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    gap: 6,
    marginTop: spacing.lg,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: brandColors.heroBorder,
    borderRadius: radius.card,
    backgroundColor: brandColors.heroFill,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
