import { renderAccountScreens } from '../view/screens/account/routes';
import { renderAssistantScreens } from '../view/screens/assistant/routes';
import { renderInboxScreens } from '../view/screens/inbox/routes';
import { renderNoticeScreens } from '../view/screens/notices/routes';
import { renderPocketScreens } from '../view/screens/pocket/routes';
import { renderMinutesScreens } from '../view/screens/pocket/minutes/routes';
import { renderTeamScreens } from '../view/screens/team/routes';
import { MainTabs } from './MainTabs';
import { Stack } from './stack';
import { useOpenPressedNotification } from './useOpenPressedNotification';
import { useStackOptions } from './useStackOptions';

export function SignedInStack() {
  useOpenPressedNotification();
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
    </Stack.Navigator>
  );
}
