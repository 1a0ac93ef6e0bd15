import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';
import { Banner, spacing } from '../../design-system';
import type { Loadable } from '../../hooks/data/loadable';
import { useFormatter } from '../../hooks/useFormatter';
import { selectIsOnline } from '../../shared/redux/connectionSlice';
import { useAppSelector } from '../../shared/redux/hooks';

/** Says when the data on screen was last current, if the phone is offline or the load has failed. */
export function OfflineBanner({ loadable }: { loadable: Loadable<unknown> }) {
  const isOnline = useAppSelector(selectIsOnline);
  const { formatDateTime } = useFormatter();
  const { data, error, updatedAtMs, retry } = loadable;
  if (data === undefined || (isOnline && (!error || error.code === 'forbidden'))) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      title={isOnline ? "Couldn't refresh." : "You're offline."}
      text={updatedAtMs === undefined ? undefined : `Last updated ${formatDateTime(updatedAtMs)}.`}
      action={isOnline ? { label: 'Retry', onPress: retry } : undefined}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
});
