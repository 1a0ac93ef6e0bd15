import { useEffect, useState } from 'react';
import { sumDurationsMs } from '../../../../../contracts/pocket/minutes/models';
import { useLiveDocument } from '../../../../hooks/data/useLiveQuery';
import { useConfirmLeave } from '../../../../hooks/useConfirmLeave';
import { useFormatter } from '../../../../hooks/useFormatter';
import type { ScreenProps } from '../../../../navigation/types';
import { getMinutesSource } from '../../../../services/backend/minutes';
import { useSession } from '../../../../shared/context/SessionContext';
import { useAppSelector } from '../../../../shared/redux/hooks';
import { selectLocalMeeting } from '../../../../shared/redux/pocket/minutes/meetingsSlice';
import { LoadableView } from '../../../elements/LoadableView';
import { StackScreen } from '../../../elements/StackScreen';
import { formatMeetingLength, MINUTES_NOT_FOUND } from './labels';
import { MinutesEditor } from './MinutesEditor';
import { hasEdits, NO_EDITS } from './minutesEdits';
import { MinutesSkeleton } from './MinutesSkeleton';
import { TranscriptionProgress, UploadProgress } from './ProcessingProgress';
import { TranscriptButton } from './TranscriptButton';
import { useDeleteMinutes } from './useDeleteMinutes';

export function MinutesScreen({ navigation, route }: ScreenProps<'Minutes'>) {
  const { minutesId } = route.params;
  const { business } = useSession();
  const { formatDate } = useFormatter();
  const loadable = useLiveDocument(getMinutesSource(business.id, minutesId));
  const meeting = useAppSelector(state => selectLocalMeeting(state, minutesId));
  // Held here, so that edits survive the progress view during a Retry.
  const [edits, setEdits] = useState(NO_EDITS);
  const leaveScreen = useConfirmLeave(hasEdits(edits));
  const { data } = loadable;
  const deletion = useDeleteMinutes(minutesId, data?.state === 'saved', leaveScreen);
  const isRecording = meeting !== undefined && meeting.status !== 'stopped';

  // The notification of a pause names the meeting, and opens this route.
  useEffect(() => {
    if (isRecording) {
      navigation.popTo('RecordMeeting');
    }
  }, [isRecording, navigation]);

  const startedAtMs = meeting?.startedAtMs ?? data?.startedAt;
  const durationMs = sumDurationsMs(meeting?.segments ?? data?.segments ?? []);
  return (
    <StackScreen
      title={edits.title ?? data?.title ?? meeting?.title ?? 'Minutes'}
      subtitle={
        startedAtMs === undefined
          ? undefined
          : `${formatDate(startedAtMs, { day: 'numeric', month: 'long' })} · ${formatMeetingLength(durationMs)}`
      }
      actions={data && data.state !== 'processing' && <TranscriptButton minutesId={minutesId} />}
    >
      {meeting ? (
        <UploadProgress meeting={meeting} deletion={deletion} />
      ) : (
        <LoadableView loadable={loadable} skeleton={<MinutesSkeleton />} empty={MINUTES_NOT_FOUND}>
          {minutes =>
            minutes.state === 'processing' ? (
              <TranscriptionProgress minutes={minutes} deletion={deletion} />
            ) : (
              <MinutesEditor
                minutes={minutes}
                edits={edits}
                onEditsChange={setEdits}
                deletion={deletion}
              />
            )
          }
        </LoadableView>
      )}
    </StackScreen>
  );
}
