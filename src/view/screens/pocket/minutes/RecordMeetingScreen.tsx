import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { IconButton, useConfirm, useToast } from '../../../../design-system';
import { useFormatter } from '../../../../hooks/useFormatter';
import type { ScreenProps } from '../../../../navigation/types';
import { useSession } from '../../../../shared/context/SessionContext';
import { useAppDispatch, useAppSelector } from '../../../../shared/redux/hooks';
import { removeLocalMeeting } from '../../../../shared/redux/pocket/minutes/meetingFiles';
import {
  selectActiveMeeting,
  selectLocalMeeting,
  type LocalMeeting,
} from '../../../../shared/redux/pocket/minutes/meetingsSlice';
import { StackScreen } from '../../../elements/StackScreen';
import { RecorderIntro } from './RecorderIntro';
import { RecorderPanel } from './RecorderPanel';

export function RecordMeetingScreen({ navigation }: ScreenProps<'RecordMeeting'>) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const { user } = useSession();
  const { formatTime } = useFormatter();
  const activeId = useAppSelector(state => selectActiveMeeting(state)?.id);
  /** Outlives `activeId`, so that the screen learns how the meeting ended. */
  const [meetingId, setMeetingId] = useState(activeId);
  const meeting = useAppSelector(state => selectLocalMeeting(state, activeId ?? meetingId ?? ''));
  const status = meeting?.status;

  useEffect(() => {
    if (activeId) {
      setMeetingId(activeId);
    } else if (meetingId && status === 'stopped') {
      navigation.replace('Minutes', { minutesId: meetingId });
    } else if (meetingId) {
      showToast('Nothing was recorded.', 'warning');
      setMeetingId(undefined);
    }
  }, [activeId, meetingId, navigation, showToast, status]);

  async function confirmDiscard({ id }: LocalMeeting) {
    const isConfirmed = await confirm({
      title: 'Discard this recording?',
      text: "The audio is deleted and can't be brought back.",
      confirmLabel: 'Yes, discard',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      setMeetingId(undefined);
      await dispatch(removeLocalMeeting(user.id, id));
    }
  }

  return meeting ? (
    <StackScreen
      title={meeting.title}
      subtitle={`Started at ${formatTime(meeting.startedAtMs)}`}
      actions={
        <IconButton
          icon={Trash}
          label="Discard recording"
          onPress={() => confirmDiscard(meeting)}
        />
      }
    >
      <RecorderPanel meeting={meeting} />
    </StackScreen>
  ) : (
    <StackScreen title="Meeting minutes">
      <RecorderIntro />
    </StackScreen>
  );
}
