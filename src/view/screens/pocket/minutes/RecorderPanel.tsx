import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet, View } from 'react-native';
import { MAX_BOOKMARK_COUNT } from '../../../../../contracts/pocket/minutes/limits';
import {
  AppText,
  Badge,
  Banner,
  BottomBar,
  Button,
  ButtonRow,
  Card,
  spacing,
  useChangeAnnouncement,
} from '../../../../design-system';
import { useEnsurePermission } from '../../../../hooks/useEnsurePermission';
import { selectIsInCall } from '../../../../shared/redux/calls/callSlice';
import { useAppDispatch, useAppSelector } from '../../../../shared/redux/hooks';
import {
  actionMarked,
  meetingPaused,
  meetingResumed,
  stopRequested,
  type LocalMeeting,
} from '../../../../shared/redux/pocket/minutes/meetingsSlice';
import { PAUSE_MESSAGES } from '../../../../shared/redux/pocket/minutes/recorderMessages';
import { formatCount, formatTimer } from '../../../../shared/utils/formatText';
import { ScreenScrollView } from '../../../elements/ScreenScrollView';
import { RecorderDisplay } from './RecorderDisplay';

const VISIBLE_BOOKMARK_COUNT = 8;

function BookmarksCard({ bookmarksMs }: { bookmarksMs: number[] }) {
  const title =
    bookmarksMs.length === 0
      ? 'No actions marked yet'
      : `${formatCount(bookmarksMs.length, 'action')} marked`;
  useChangeAnnouncement(title);
  return (
    <Card style={styles.card}>
      <AppText variant="rowTitle">{title}</AppText>
      {bookmarksMs.length === 0 ? (
        <AppText variant="subtitle" color="secondary">
          Tap Mark action when someone takes on a job.
        </AppText>
      ) : (
        <View style={styles.bookmarks}>
          {bookmarksMs.slice(-VISIBLE_BOOKMARK_COUNT).map((bookmarkMs, index) => (
            <Badge key={index} tone="warning" icon={Bookmark} label={formatTimer(bookmarkMs)} />
          ))}
        </View>
      )}
    </Card>
  );
}

export function RecorderPanel({ meeting }: { meeting: LocalMeeting }) {
  const { status, pauseReason, bookmarksMs } = meeting;
  const dispatch = useAppDispatch();
  const ensurePermission = useEnsurePermission();
  const isInCall = useAppSelector(selectIsInCall);
  const pauseMessage = pauseReason && PAUSE_MESSAGES[pauseReason];
  const isRecording = status === 'recording';
  const isStopping = status === 'stopping' || status === 'stopped';

  async function resumeMeeting() {
    if (await ensurePermission('microphone')) {
      dispatch(meetingResumed());
    }
  }

  return (
    <>
      <ScreenScrollView gap={spacing.md}>
        {pauseMessage && <Banner tone="warning" icon={CircleAlert} {...pauseMessage} />}
        <RecorderDisplay status={status} />
        <BookmarksCard bookmarksMs={bookmarksMs} />
      </ScreenScrollView>
      <BottomBar>
        <Button
          variant="gold"
          icon={Bookmark}
          label="Mark action"
          isDisabled={!isRecording || bookmarksMs.length >= MAX_BOOKMARK_COUNT}
          onPress={() => dispatch(actionMarked())}
        />
        <ButtonRow hasEqualWidths>
          <Button
            variant="secondary"
            icon={status === 'paused' ? Mic : Pause}
            label={status === 'paused' ? 'Resume' : 'Pause'}
            isDisabled={isInCall || isStopping}
            onPress={isRecording ? () => dispatch(meetingPaused('user')) : resumeMeeting}
          />
          <Button
            variant="danger"
            icon={Square}
            label="Stop"
            isLoading={isStopping}
            onPress={() => dispatch(stopRequested())}
          />
        </ButtonRow>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  bookmarks: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
