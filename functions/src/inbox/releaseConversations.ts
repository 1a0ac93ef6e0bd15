import type { Job } from '../jobs/job';
import { getConversations } from './collections';
import { updateThread } from './thread';

/** Returns the conversations of a former member to the team, so that no customer is left waiting. */
export const releaseConversationsJob: Job<{ userId: string }> = {
  name: 'releaseConversations',
  async run({ userId }, context) {
    const conversations = await getConversations(context).where('assigneeId', '==', userId).get();
    for (const { id } of conversations.docs) {
      await updateThread(context, id, thread => {
        if (thread.conversation.assigneeId === userId) {
          thread.requestPerson(
            'passed_to_team',
            'The colleague who had this conversation has left.',
          );
        }
      });
    }
  },
};
