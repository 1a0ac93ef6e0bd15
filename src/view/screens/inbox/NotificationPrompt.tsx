import { useIsFocused } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import {
  AppText,
  createThemedStyles,
  Icon,
  IconButton,
  PressableScale,
  radius,
  sizes,
  spacing,
} from '../../../design-system';
import { useEnsurePermission } from '../../../hooks/useEnsurePermission';
import { useServices } from '../../../shared/context/ServicesContext';
import { useSession } from '../../../shared/context/SessionContext';
import { selectIsForeground } from '../../../shared/redux/connectionSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { readJson, writeJson } from '../../../shared/storage/json';
import { getUserDirectory } from '../../../shared/storage/keys';

/** Prompts for the notification permission until it is granted or the user dismisses the prompt. */
export function NotificationPrompt() {
  const styles = useStyles();
  const { permissions, storage } = useServices().device;
  const storageKey = `${getUserDirectory(useSession().user.id)}/isNotificationPromptDismissed`;
  const ensurePermission = useEnsurePermission();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const [isVisible, setIsVisible] = useState(false);

  // The permission can change on another screen or in the system settings.
  useEffect(() => {
    if (isFocused && isForeground) {
      void Promise.all([
        permissions.getStatus('notifications'),
        readJson<boolean>(storage, storageKey),
      ]).then(([status, isDismissed]) => setIsVisible(status !== 'granted' && !isDismissed));
    }
  }, [isFocused, isForeground, permissions, storage, storageKey]);

  function dismissPrompt() {
    setIsVisible(false);
    void writeJson(storage, storageKey, true);
  }

  if (!isVisible) {
    return null;
  }
  return (
    <View style={styles.prompt}>
      <PressableScale onPress={() => ensurePermission('notifications')} style={styles.button}>
        <Icon icon={Bell} color="info" />
        <AppText variant="label" color="info" style={styles.label}>
          Turn on notifications
        </AppText>
      </PressableScale>
      <IconButton variant="plain" icon={X} label="Dismiss" onPress={dismissPrompt} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.screen,
    marginBottom: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.fill.info,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingLeft: 14,
  },
  label: { flex: 1 },
}));
