import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { AccountStackParams } from '../view/screens/account/routes';
import type { AssistantStackParams } from '../view/screens/assistant/routes';
import type { InboxStackParams } from '../view/screens/inbox/routes';
import type { NoticeStackParams } from '../view/screens/notices/routes';
import type { PocketStackParams } from '../view/screens/pocket/routes';
import type { MinutesStackParams } from '../view/screens/pocket/minutes/routes';
import type { ShopStackParams } from '../view/screens/shop/routes';
import type { TeamStackParams } from '../view/screens/team/routes';

export type TabParams = {
  Inbox: undefined;
  Team: undefined;
  Pocket: undefined;
  Shop: undefined;
  Assistant: undefined;
};

export type SignedOutStackParams = {
  SignIn: undefined;
  ForgotPassword: { email: string };
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountStackParams &
  InboxStackParams &
  ShopStackParams &
  TeamStackParams &
  PocketStackParams &
  MinutesStackParams &
  NoticeStackParams &
  AssistantStackParams;

export type ScreenProps<Name extends keyof RootStackParams> = StackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
