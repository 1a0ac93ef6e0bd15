import { useIsFocused } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useState } from 'react';
import {
  isNotificationEnabled,
  type NotificationKind,
} from '../../../../contracts/notifications/models';
import { getUserPath } from '../../../../contracts/paths';
import { Banner, FormScrollView, ListGroup, ListRow, Toggle } from '../../../design-system';
import { useSubmit } from '../../../hooks/useSubmit';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../shared/context/ServicesContext';
import { useSession } from '../../../shared/context/SessionContext';
import { StackScreen } from '../../elements/StackScreen';
import { listNotificationKinds, NOTIFICATION_LABELS } from './notificationOptions';

function PreferenceRow({ kind }: { kind: NotificationKind }) {
  const { backend } = useServices();
  const { user } = useSession();
  const save = useSubmit((isOn: boolean) =>
    backend.updateDocument(getUserPath(user.id), { [`notificationPreferences.${kind}`]: isOn }),
  );
  const { title, subtitle } = NOTIFICATION_LABELS[kind];
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Toggle
          label={title}
          isOn={isNotificationEnabled(user.notificationPreferences, kind)}
          isLoading={save.isSubmitting}
          onChange={save.submit}
        />
      }
    />
  );
}

export function NotificationSettingsScreen({ navigation }: ScreenProps<'NotificationSettings'>) {
  const { permissions } = useServices().device;
  const { user } = useSession();
  const isFocused = useIsFocused();
  const [isPermitted, setIsPermitted] = useState(true);

  useEffect(() => {
    void permissions
      .getStatus('notifications')
      .then(status => setIsPermitted(status === 'granted'));
  }, [isFocused, permissions]);

  return (
    <StackScreen title="Notifications">
      <FormScrollView>
        {!isPermitted && (
          <Banner
            tone="warning"
            icon={BellOff}
            text="Notifications are off on this phone."
            action={{
              label: 'Turn on',
              onPress: () => navigation.navigate('Permission', { permission: 'notifications' }),
            }}
          />
        )}
        <ListGroup>
          {listNotificationKinds(user).map(kind => (
            <PreferenceRow key={kind} kind={kind} />
          ))}
        </ListGroup>
      </FormScrollView>
    </StackScreen>
  );
}
