import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';
import { Banner, spacing } from '../../../design-system';
import { usePendingDeletions } from './usePendingDeletions';

/** Shown on the first screen after sign-in for as long as a grace period runs. */
export function DeletionBanner() {
  const navigation = useNavigation();
  return usePendingDeletions().map(({ scope, title }) => (
    <Banner
      key={scope}
      tone="error"
      icon={Clock}
      text={`${title}.`}
      action={{ label: 'Review', onPress: () => navigation.navigate('Settings') }}
      style={styles.banner}
    />
  ));
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
});
