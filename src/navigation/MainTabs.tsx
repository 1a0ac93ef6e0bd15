import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Inbox from 'lucide-react-native/icons/inbox';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { InboxScreen } from '../view/screens/inbox/InboxScreen';
import { useWaitingCount } from '../view/screens/inbox/useWaitingCount';
import { PocketScreen } from '../view/screens/pocket/PocketScreen';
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
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen
        name="Inbox"
        component={InboxScreen}
        options={createTabOptions(Inbox, waitingCount)}
      />
      <Tabs.Screen name="Pocket" component={PocketScreen} options={createTabOptions(ScanLine)} />
    </Tabs.Navigator>
  );
}
