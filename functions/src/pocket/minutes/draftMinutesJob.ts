import { joinTranscripts } from '../../../../contracts/pocket/minutes/models';
import { getBusinessRef, listMembers } from '../../account/collections';
import { listData } from '../../database/documents';
import type { Job } from '../../jobs/job';
import { notifyUsers } from '../../notifications/notifyUsers';
import { getMinutesRef, getTranscripts } from './collections';

/** Drafts the minutes from whichever parts were transcribed, and notifies their owner. */
export const draftMinutesJob: Job<{ minutesId: string }> = {
  name: 'draftMinutes',
  async run({ minutesId }, context) {
    // Imported on first use, because every function shares this bundle and few need chrono-node.
    const { draftMinutes } = await import('../../ai/minutes/draftMinutes');
    const business = (await getBusinessRef(context).get()).data();
    const members = await listMembers(context);

    await context.firestore.runTransaction(async transaction => {
      const minutesRef = getMinutesRef(context, minutesId);
      const minutes = (await transaction.get(minutesRef)).data();
      if (
        !business ||
        minutes?.state !== 'processing' ||
        minutes.parts.some(part => part.state === 'pending')
      ) {
        return;
      }
      const lines = joinTranscripts(
        listData(await transaction.get(getTranscripts(context, minutesId))),
      );
      const draft = draftMinutes(lines, {
        members,
        bookmarksMs: minutes.bookmarksMs,
        startedAtMs: minutes.startedAt.toMillis(),
        timeZone: business.timeZone,
      });
      const failure =
        minutes.parts.find(part => part.failure)?.failure ??
        (draft.summary === '' ? 'no_speech' : null);
      transaction.update(minutesRef, { ...draft, failure, state: failure ? 'failed' : 'ready' });
      notifyUsers(context, transaction, [minutes.ownerId], {
        // Each retry is an event of its own.
        id: `minutes.${minutesId}.${context.clock.getTimeMs()}`,
        kind: 'minutes',
        title: failure ? 'Your minutes need a look' : 'Your minutes are ready',
        body: minutes.title,
        target: { type: 'minutes', id: minutesId },
      });
    });
  },
};
