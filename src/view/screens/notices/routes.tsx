import { Stack } from '../../../navigation/stack';
import { NewNoticeScreen } from './NewNoticeScreen';
import { NoticeScreen } from './NoticeScreen';
import { NoticesScreen } from './NoticesScreen';

export type NoticeStackParams = {
  Notices: undefined;
  Notice: { noticeId: string };
  NewNotice: undefined;
};

export function renderNoticeScreens() {
  return (
    <>
      <Stack.Screen name="Notices" getComponent={() => NoticesScreen} />
      <Stack.Screen
        name="Notice"
        getComponent={() => NoticeScreen}
        getId={({ params }) => params.noticeId}
      />
      <Stack.Screen name="NewNotice" getComponent={() => NewNoticeScreen} />
    </>
  );
}
