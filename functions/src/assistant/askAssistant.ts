import { Timestamp } from 'firebase-admin/firestore';
import { getUsers, readBusiness } from '../account/collections';
import type { ActionHandler } from '../actions/actionHandler';
import { listData } from '../database/documents';
import { getAssistantMessages } from './collections';

export const askAssistant: ActionHandler<'askAssistant'> = async ({ messageId, text }, context) => {
  const { clock, firestore, flightSource, user } = context;
  const messages = getAssistantMessages(context, user.id);
  // The import is dynamic so that no other function loads the airport data.
  const [{ composeReply }, { timeZone, locale }, latestMessages] = await Promise.all([
    import('./composeReply'),
    readBusiness(context),
    messages.orderBy('sentAt', 'desc').limit(1).get(),
  ]);
  const [previous] = listData(latestMessages);
  const nowMs = clock.getTimeMs();
  const previousRequest = previous?.reply.request ?? {};
  const reply = await composeReply(text, {
    flightSource,
    nowMs,
    previousRequest,
    timeZone,
    locale,
  });

  // `sentAt` orders the chat, so it increases even if two instances' clocks disagree.
  const sentAt = Timestamp.fromMillis(Math.max(nowMs, (previous?.sentAt.toMillis() ?? 0) + 1));
  await firestore.runTransaction(async transaction => {
    const [member, existing] = await Promise.all([
      transaction.get(getUsers(context).doc(user.id)),
      transaction.get(messages.doc(messageId)),
    ]);
    // A member who was removed during the search must leave no data.
    if (member.exists && !existing.exists) {
      transaction.create(existing.ref, { id: messageId, text, reply, sentAt });
    }
  });
};
