import LogOut from 'lucide-react-native/icons/log-out';
import {
  AppText,
  Avatar,
  Badge,
  FormScrollView,
  ListGroup,
  ListRow,
  SectionHeader,
  Spinner,
} from '../../../design-system';
import { useServices } from '../../../shared/context/ServicesContext';
import { useSession } from '../../../shared/context/SessionContext';
import { ROLE_LABELS } from '../../elements/ColleagueRow';
import { StackScreen } from '../../elements/StackScreen';
import { useSignOut } from './useSignOut';

export function SettingsScreen() {
  const { appInfo } = useServices().device;
  const { business, user } = useSession();
  const signOut = useSignOut();

  return (
    <StackScreen title="Settings">
      <FormScrollView>
        <ListGroup>
          <ListRow
            leading={<Avatar name={user.displayName} />}
            title={user.displayName}
            subtitle={business.name}
            trailing={<Badge label={ROLE_LABELS[user.role]} tone="info" />}
          />
        </ListGroup>
        <SectionHeader title="Account" />
        <ListGroup>
          <ListRow
            icon={LogOut}
            title="Sign out"
            hasChevron
            trailing={signOut.isSubmitting && <Spinner />}
            onPress={() => signOut.submit()}
          />
        </ListGroup>
        <AppText variant="detail" color="tertiary" align="center">
          Tillside {appInfo.version}
        </AppText>
      </FormScrollView>
    </StackScreen>
  );
}
