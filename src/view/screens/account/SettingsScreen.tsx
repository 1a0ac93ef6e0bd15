import Bell from 'lucide-react-native/icons/bell';
import LogOut from 'lucide-react-native/icons/log-out';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';
import {
  AppText,
  Avatar,
  Badge,
  ListGroup,
  ListRow,
  SectionHeader,
  spacing,
  Spinner,
  useIsCompact,
} from '../../../design-system';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../shared/context/ServicesContext';
import { useSession } from '../../../shared/context/SessionContext';
import { ROLE_LABELS } from '../../elements/ColleagueRow';
import { ScreenScrollView } from '../../elements/ScreenScrollView';
import { StackScreen } from '../../elements/StackScreen';
import { AppearanceRow } from './AppearanceRow';
import { DeletionCard } from './DeletionCard';
import { getNotificationSummary } from './notificationOptions';
import { usePendingDeletions } from './usePendingDeletions';
import { useSignOut } from './useSignOut';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { appInfo } = useServices().device;
  const { business, user } = useSession();
  const pendingDeletions = usePendingDeletions();
  const signOut = useSignOut();
  const isCompact = useIsCompact();
  const roleBadge = <Badge label={ROLE_LABELS[user.role]} tone="info" />;

  return (
    <StackScreen title="Settings">
      <ScreenScrollView gap={spacing.sm}>
        <ListGroup>
          <ListRow
            leading={<Avatar name={user.displayName} />}
            title={user.displayName}
            subtitle={business.name}
            trailing={!isCompact && roleBadge}
          >
            {isCompact && roleBadge}
          </ListRow>
        </ListGroup>
        {pendingDeletions.map(deletion => (
          <DeletionCard key={deletion.scope} deletion={deletion} />
        ))}

        <View>
          <SectionHeader title="Preferences" />
          <ListGroup>
            <ListRow
              icon={User}
              title="Profile"
              hasChevron
              onPress={() => navigation.navigate('Profile')}
            />
            <ListRow
              icon={Bell}
              title="Notifications"
              trailing={getNotificationSummary(user)}
              hasChevron
              onPress={() => navigation.navigate('NotificationSettings')}
            />
            <AppearanceRow />
          </ListGroup>
        </View>

        <View>
          <SectionHeader title="Account" />
          <ListGroup>
            <ListRow
              icon={LogOut}
              title="Sign out"
              hasChevron
              accessory={signOut.isSubmitting && <Spinner />}
              onPress={() => signOut.submit()}
            />
            {user.deletionRequestedAt === null && (
              <ListRow
                icon={Trash}
                title="Delete account"
                isDestructive
                hasChevron
                onPress={() => navigation.navigate('DeleteAccount', { scope: 'account' })}
              />
            )}
            {user.role === 'owner' && business.deletionRequestedAt === null && (
              <ListRow
                icon={Store}
                title="Delete business"
                isDestructive
                hasChevron
                onPress={() => navigation.navigate('DeleteAccount', { scope: 'business' })}
              />
            )}
          </ListGroup>
        </View>
        <AppText variant="detail" color="tertiary" align="center">
          Tillside {appInfo.version}
        </AppText>
      </ScreenScrollView>
    </StackScreen>
  );
}
