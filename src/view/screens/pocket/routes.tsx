import { Stack } from '../../../navigation/stack';
import { DocumentScreen } from './documents/DocumentScreen';
import { HandwritingScreen } from './documents/HandwritingScreen';
import { IntakeReviewScreen } from './intakes/IntakeReviewScreen';
import { IntakeScreen } from './intakes/IntakeScreen';
import type { PickedPage } from './usePickPage';

export type PocketStackParams = {
  IntakeReview: { intakeId: string };
  Intake: { intakeId: string };
  Handwriting: { photo: PickedPage };
  Document: { documentId: string };
};

export function renderPocketScreens() {
  return (
    <>
      <Stack.Screen name="IntakeReview" getComponent={() => IntakeReviewScreen} />
      <Stack.Screen name="Intake" getComponent={() => IntakeScreen} />
      <Stack.Screen name="Handwriting" getComponent={() => HandwritingScreen} />
      <Stack.Screen name="Document" getComponent={() => DocumentScreen} />
    </>
  );
}
