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
import { memo } from 'react';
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
import { useUnreadMessageCount } from '../view/screens/team/useUnreadMessageCount';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParams } from './types';

type BadgeCounts = Record<'inbox' | 'team' | 'shop' | 'assistant', number | undefined>;

interface TabIconProps {
  glyph: LucideIcon;
  color: string;
  size: number;
}

const Tabs = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

/** The tab bar renders at each navigation, and an SVG is slow to render. */
const TabIcon = memo(function TabIconContent({ glyph: Glyph, ...glyphProps }: TabIconProps) {
  return <Glyph {...glyphProps} />;
});

function createTabOptions(glyph: LucideIcon, badgeCount = 0): BottomTabNavigationOptions {
  return {
    tabBarBadge: badgeCount,
    tabBarIcon: ({ color, size }) => <TabIcon glyph={glyph} color={color} size={size} />,
  };
}

/** Renders again only when a count changes, and not for each snapshot behind the counts. */
const TabNavigator = memo(function TabNavigatorContent(counts: BadgeCounts) {
  const isManager = isManagerRole(useSession().user.role);
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen
        name="Inbox"
        component={InboxScreen}
        options={createTabOptions(Inbox, counts.inbox)}
      />
      <Tabs.Screen
        name="Team"
        component={TeamScreen}
        options={createTabOptions(Users, counts.team)}
      />
      <Tabs.Screen name="Pocket" component={PocketScreen} options={createTabOptions(ScanLine)} />
      {isManager && (
        <Tabs.Screen
          name="Shop"
          component={ShopScreen}
          options={createTabOptions(Store, counts.shop)}
        />
      )}
      <Tabs.Screen
        name="Assistant"
        component={AssistantScreen}
        options={createTabOptions(Sparkles, counts.assistant)}
      />
    </Tabs.Navigator>
  );
});

export function MainTabs() {
  const inbox = useWaitingCount();
  const team = useUnreadMessageCount() + useUnacknowledgedNoticeCount();
  const shop = usePendingApprovalCount();
  const assistant = usePendingTaskCount();
  return <TabNavigator inbox={inbox} team={team} shop={shop} assistant={assistant} />;
}
