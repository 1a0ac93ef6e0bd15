import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Inbox from 'lucide-react-native/icons/inbox';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import { isManagerRole } from '../../contracts/roles';
import { useSession } from '../shared/context/SessionContext';
import { AssistantScreen } from '../view/screens/assistant/AssistantScreen';
import { usePendingTaskCount } from '../view/screens/assistant/usePendingTaskCount';
import { InboxScreen } from '../view/screens/inbox/InboxScreen';
import { useWaitingCount } from '../view/screens/inbox/useWaitingCount';
import { useUnacknowledgedNoticeCount } from '../view/screens/notices/useUnacknowledgedNoticeCount';
import { PocketScreen } from '../view/screens/pocket/PocketScreen';
import { ShopScreen } from '../view/screens/shop/ShopScreen';
import { usePendingApprovalCount } from '../view/screens/shop/approvals/usePendingApprovalCount';
import { TeamScreen } from '../view/screens/team/TeamScreen';
import { useUnreadMessageCount } from '../view/screens/team/useTeamChannels';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

function createTabOptions(Glyph: LucideIcon, badgeCount = 0): BottomTabNavigationOptions {
  return {
    tabBarBadge: badgeCount,
    tabBarIcon: ({ color, size }) => <Glyph color={color} size={size} />,
  };
}

export function MainTabs() {
  const waitingCount = useWaitingCount();
  const teamCount = useUnreadMessageCount() + useUnacknowledgedNoticeCount();
  const pendingTaskCount = usePendingTaskCount();
  const isManager = isManagerRole(useSession().user.role);
  const approvalCount = usePendingApprovalCount();
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen
        name="Inbox"
        component={InboxScreen}
        options={createTabOptions(Inbox, waitingCount)}
      />
      <Tabs.Screen
        name="Team"
        component={TeamScreen}
        options={createTabOptions(Users, teamCount)}
      />
      <Tabs.Screen name="Pocket" component={PocketScreen} options={createTabOptions(ScanLine)} />
      {isManager && (
        <Tabs.Screen
          name="Shop"
          component={ShopScreen}
          options={createTabOptions(Store, approvalCount)}
        />
      )}
      <Tabs.Screen
        name="Assistant"
        component={AssistantScreen}
        options={createTabOptions(Sparkles, pendingTaskCount)}
      />
    </Tabs.Navigator>
  );
}
