import type { inboxActions } from '../../../contracts/inbox/actions';
import type { ActionHandlers } from '../actions/actionHandler';
import { closeConversation } from './closeConversation';
import { createAttachmentUpload } from './createAttachmentUpload';
import { deliverMessagesJob } from './deliverMessages';
import { getAttachmentUrl } from './getAttachmentUrl';
import { handBackConversation } from './handBackConversation';
import { markConversationRead } from './markConversationRead';
import { receiveCustomerMessageRoute } from './receiveCustomerMessage';
import { releaseConversationsJob } from './releaseConversations';
import { replaceFaqsRoute } from './replaceFaqs';
import { replyToCustomerJob } from './replyToCustomer';
import { retryReplyDelivery } from './retryReplyDelivery';
import { sendReply } from './sendReply';
import { takeOverConversation } from './takeOverConversation';
import { transferConversation } from './transferConversation';

export const inboxHandlers: ActionHandlers<typeof inboxActions> = {
  closeConversation,
  createAttachmentUpload,
  getAttachmentUrl,
  handBackConversation,
  markConversationRead,
  retryReplyDelivery,
  sendReply,
  takeOverConversation,
  transferConversation,
};

export const inboxRoutes = {
  'customer_message.create': receiveCustomerMessageRoute,
  'faqs.replace': replaceFaqsRoute,
};

export const inboxJobs = [deliverMessagesJob, releaseConversationsJob, replyToCustomerJob];
