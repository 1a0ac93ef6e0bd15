import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { FloatingTabBar } from '../../../src/navigation/FloatingTabBar';

const Tabs = createBottomTabNavigator();
const EmptyScreen = () => <View />;
const renderTabBar = (props: BottomTabBarProps) => <FloatingTabBar {...props} />;

beforeEach(() => {
  render(
    <NavigationContainer>
      <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="Inbox" component={EmptyScreen} options={{ tabBarBadge: 3 }} />
        <Tabs.Screen name="Team" component={EmptyScreen} />
      </Tabs.Navigator>
    </NavigationContainer>,
  );
});

it('selects the pressed tab', () => {
  fireEvent.press(screen.getByRole('tab', { name: 'Team' }));
  expect(screen.getByRole('tab', { name: 'Team' })).toBeSelected();
});

it('includes tabBarBadge in the accessible name', () => {
  expect(screen.getByRole('tab', { name: 'Inbox, 3 new' })).toBeOnTheScreen();
});
