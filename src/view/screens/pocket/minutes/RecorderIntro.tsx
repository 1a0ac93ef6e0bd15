import Bookmark from 'lucide-react-native/icons/bookmark';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Mic from 'lucide-react-native/icons/mic';
import { v4 as createUuid } from 'uuid';
import { MAX_MEETING_DURATION_MS } from '../../../../../contracts/pocket/minutes/limits';
import { BottomBar, Button, EmptyState, ListGroup, ListRow } from '../../../../design-system';
import { useEnsurePermission } from '../../../../hooks/useEnsurePermission';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useServices } from '../../../../shared/context/ServicesContext';
import { selectIsInCall } from '../../../../shared/redux/calls/callSlice';
import { useAppDispatch, useAppSelector } from '../../../../shared/redux/hooks';
import { meetingStarted } from '../../../../shared/redux/pocket/minutes/meetingsSlice';
import { ScreenScrollView } from '../../../elements/ScreenScrollView';
import { formatMeetingLength } from './labels';

export function RecorderIntro() {
  const dispatch = useAppDispatch();
  const ensurePermission = useEnsurePermission();
  const { backend } = useServices();
  const { formatDate } = useFormatter();
  const isInCall = useAppSelector(selectIsInCall);

  async function startMeeting() {
    if (await ensurePermission('microphone')) {
      const startedAtMs = Math.round(backend.getServerTimeMs());
      const title = `${formatDate(startedAtMs, { weekday: 'long' })} meeting`;
      dispatch(meetingStarted({ id: createUuid(), title, startedAtMs }));
    }
  }

  return (
    <>
      <ScreenScrollView>
        <EmptyState
          illustration="minutes"
          title="Record, then get the minutes"
          text="Put the phone in the middle of the table, and tell everyone you're recording."
        />
        <ListGroup>
          <ListRow
            icon={MessageSquareQuote}
            iconTone="ai"
            title="Say who and when"
            subtitle="“Sam, can you order cups by Friday?”"
          />
          <ListRow
            icon={Bookmark}
            iconTone="warning"
            title="Mark what matters"
            subtitle="Each mark becomes an action point."
          />
          <ListRow
            icon={Lock}
            iconTone="teal"
            title="Lock the screen if you like"
            subtitle={`Recording carries on for up to ${formatMeetingLength(MAX_MEETING_DURATION_MS)}.`}
          />
        </ListGroup>
      </ScreenScrollView>
      <BottomBar>
        <Button
          icon={Mic}
          label={isInCall ? 'Finish your call first' : 'Start recording'}
          isDisabled={isInCall}
          onPress={startMeeting}
        />
      </BottomBar>
    </>
  );
}
