import { Stack } from '../../../../navigation/stack';
import { MinutesScreen } from './MinutesScreen';
import { RecordMeetingScreen } from './RecordMeetingScreen';
import { TranscriptScreen } from './TranscriptScreen';

export type MinutesStackParams = {
  RecordMeeting: undefined;
  Minutes: { minutesId: string };
  Transcript: { minutesId: string };
};

export function renderMinutesScreens() {
  return (
    <>
      <Stack.Screen name="RecordMeeting" component={RecordMeetingScreen} />
      <Stack.Screen
        name="Minutes"
        component={MinutesScreen}
        getId={({ params }) => params.minutesId}
      />
      <Stack.Screen name="Transcript" component={TranscriptScreen} />
    </>
  );
}
