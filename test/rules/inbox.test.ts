import { getConversationsPath, getFaqsPath, getMessagesPath } from '../../contracts/inbox/models';
import { describeAccess } from '../support/rules/describeAccess';
import { BUSINESS_ID, MEMBERS } from '../support/rules/rulesEnvironment';

describeAccess('a conversation', {
  path: `${getConversationsPath(BUSINESS_ID)}/conversation-1`,
  data: { businessId: BUSINESS_ID, status: 'staff', assigneeId: 'staff' },
  allowed: { get: MEMBERS, list: MEMBERS },
});

describeAccess('a message', {
  path: `${getMessagesPath(BUSINESS_ID, 'conversation-1')}/message-1`,
  data: { sender: 'staff', staffId: 'staff', text: 'Hello' },
  allowed: { get: MEMBERS, list: MEMBERS },
});

describeAccess('an FAQ', {
  path: `${getFaqsPath(BUSINESS_ID)}/hours`,
  data: { question: 'When do you open?', answer: 'At 8.' },
  allowed: { get: MEMBERS, list: MEMBERS },
});
