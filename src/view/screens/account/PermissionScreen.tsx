import { useEffect, useState } from 'react';
import { BottomBar, Button, EmptyState, Screen } from '../../../design-system';
import { useSubmit } from '../../../hooks/useSubmit';
import type { ScreenProps } from '../../../navigation/types';
import type { Permission, PermissionStatus } from '../../../services/device/permissions';
import { useServices } from '../../../shared/context/ServicesContext';
import { selectIsForeground } from '../../../shared/redux/connectionSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { ScreenScrollView } from '../../elements/ScreenScrollView';

const EXPLANATIONS: Record<Permission, { title: string; blockedTitle: string; text: string }> = {
  camera: {
    title: 'Use your camera',
    blockedTitle: 'The camera is turned off',
    text: 'Tillside uses the camera to send photos and to scan delivery notes and handwritten pages.',
  },
  microphone: {
    title: 'Use your microphone',
    blockedTitle: 'The microphone is turned off',
    text: 'Tillside listens only during a call, a voice note or a meeting that you record.',
  },
  notifications: {
    title: 'Know when you are needed',
    blockedTitle: 'Notifications are turned off',
    text: 'Tillside tells you about calls, waiting customers and messages from your team.',
  },
};

export function PermissionScreen({ navigation, route }: ScreenProps<'Permission'>) {
  const { permission } = route.params;
  const { permissions } = useServices().device;
  const isForeground = useAppSelector(selectIsForeground);
  const [status, setStatus] = useState<PermissionStatus>();
  const [isRefused, setIsRefused] = useState(false);
  const request = useSubmit(
    async () => {
      const nextStatus = await permissions.request(permission);
      setStatus(nextStatus);
      setIsRefused(nextStatus !== 'granted');
    },
    { isLocal: true },
  );

  // The status is read again when the user returns from the system settings.
  useEffect(() => {
    if (isForeground) {
      void permissions.getStatus(permission).then(setStatus);
    }
  }, [isForeground, permission, permissions]);

  useEffect(() => {
    if (status === 'granted') {
      navigation.goBack();
    }
  }, [navigation, status]);

  const { title, blockedTitle, text } = EXPLANATIONS[permission];
  // Android's status stays `undetermined` after a first refusal.
  const isBlocked = status === 'blocked' || isRefused;
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          illustration={permission}
          title={isBlocked ? blockedTitle : title}
          text={text}
        />
      </ScreenScrollView>
      <BottomBar>
        {isBlocked ? (
          <Button label="Enable in Settings" onPress={() => permissions.openSettings()} />
        ) : (
          <Button
            label="Continue"
            isLoading={request.isSubmitting}
            onPress={() => request.submit()}
          />
        )}
        <Button variant="text" label="Not now" onPress={navigation.goBack} />
      </BottomBar>
    </Screen>
  );
}
