import { isManagerRole } from '../../contracts/roles';
import { useSession } from '../shared/context/SessionContext';
import { renderAccountScreens } from '../view/screens/account/routes';
import { renderAssistantScreens } from '../view/screens/assistant/routes';
import { renderInboxScreens } from '../view/screens/inbox/routes';
import { renderNoticeScreens } from '../view/screens/notices/routes';
import { renderPocketScreens } from '../view/screens/pocket/routes';
import { renderMinutesScreens } from '../view/screens/pocket/minutes/routes';
import { renderShopScreens } from '../view/screens/shop/routes';
import { renderTeamScreens } from '../view/screens/team/routes';
import { MainTabs } from './MainTabs';
import { Stack } from './stack';
import { useClearOpenedNotifications } from './useClearOpenedNotifications';
import { useOpenPressedNotification } from './useOpenPressedNotification';
import { useStackOptions } from './useStackOptions';

export function SignedInStack() {
  const isManager = isManagerRole(useSession().user.role);
  useOpenPressedNotification();
  useClearOpenedNotifications();
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      {renderAccountScreens()}
      {renderInboxScreens()}
      {renderTeamScreens()}
      {renderAssistantScreens()}
      {renderPocketScreens()}
      {renderMinutesScreens()}
      {renderNoticeScreens()}
      {isManager && renderShopScreens()}
    </Stack.Navigator>
  );
}
