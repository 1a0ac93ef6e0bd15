import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import type { Minutes } from '../../../../../contracts/pocket/minutes/models';
import { Banner, Button, EmptyState, ListGroup, useAnnouncement } from '../../../../design-system';
import type { Submission } from '../../../../hooks/useSubmit';
import { getErrorMessage } from '../../../../shared/errors/getErrorMessage';
import { useAppDispatch, useAppSelector } from '../../../../shared/redux/hooks';
import {
  selectUploadFraction,
  uploadErrorChanged,
  type LocalMeeting,
} from '../../../../shared/redux/pocket/minutes/meetingsSlice';
import { ScreenScrollView } from '../../../elements/ScreenScrollView';
import { MinutesBar } from './MinutesBar';
import { ProcessingStep } from './ProcessingStep';

const STEP_TITLES = ['Upload the recording', 'Write the transcript', 'Find the action points'];

interface StepsProps {
  title: string;
  text: string;
  stepIndex: number;
  /** The progress of the current step. Null while it is not running. */
  fraction: number | null;
  banner?: ReactNode;
}

function Steps({ title, text, stepIndex, fraction, banner }: StepsProps) {
  useAnnouncement(title);
  return (
    <ScreenScrollView>
      {banner}
      <EmptyState illustration="minutes" title={title} text={text} />
      <ListGroup>
        {STEP_TITLES.map((stepTitle, index) => (
          <ProcessingStep
            key={stepTitle}
            title={stepTitle}
            isDone={index < stepIndex}
            fraction={index === stepIndex ? fraction : null}
          />
        ))}
      </ListGroup>
    </ScreenScrollView>
  );
}

function LeaveButton() {
  const navigation = useNavigation();
  return <Button variant="secondary" label="Check back later" onPress={navigation.goBack} />;
}

export function UploadProgress({
  meeting: { id, uploadError },
  deletion,
}: {
  meeting: LocalMeeting;
  deletion: Submission<[]>;
}) {
  const dispatch = useAppDispatch();
  const fraction = useAppSelector(state => selectUploadFraction(state, id));
  return (
    <>
      <Steps
        title={uploadError ? 'Not uploaded yet' : 'Uploading your recording'}
        text={
          uploadError
            ? 'The recording is safe on this phone. Tap Retry to get your minutes.'
            : 'It stays on this phone until the upload has finished.'
        }
        stepIndex={0}
        fraction={uploadError ? null : fraction}
        banner={
          uploadError && (
            <Banner tone="error" icon={CircleAlert} text={getErrorMessage(uploadError)} />
          )
        }
      />
      <MinutesBar deletion={deletion}>
        {uploadError ? (
          <Button
            icon={RotateCw}
            label="Retry"
            onPress={() => dispatch(uploadErrorChanged({ id }))}
          />
        ) : (
          <LeaveButton />
        )}
      </MinutesBar>
    </>
  );
}

function describeProgress({ segments, parts, durationMs }: Minutes): StepsProps {
  if (segments.some(segment => !segment.isUploaded)) {
    return {
      title: 'Waiting for the recording',
      text: 'Open Tillside on the phone that recorded this meeting to finish the upload.',
      stepIndex: 0,
      fraction: null,
    };
  }
  const transcribedMs = parts.reduce(
    (sumMs, part) => sumMs + (part.state === 'pending' ? part.transcribedMs : part.durationMs),
    0,
  );
  const isTranscribed = parts.every(part => part.state !== 'pending');
  return {
    title: 'Writing your minutes',
    text: "This takes a few minutes. You can leave, and we'll tell you when they're ready.",
    stepIndex: isTranscribed ? 2 : 1,
    fraction: isTranscribed ? 0 : transcribedMs / durationMs,
  };
}

export function TranscriptionProgress({
  minutes,
  deletion,
}: {
  minutes: Minutes;
  deletion: Submission<[]>;
}) {
  return (
    <>
      <Steps {...describeProgress(minutes)} />
      <MinutesBar deletion={deletion}>
        <LeaveButton />
      </MinutesBar>
    </>
  );
}
