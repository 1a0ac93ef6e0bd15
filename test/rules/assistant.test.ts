import { getAssistantMessagesPath, getAssistantTasksPath } from '../../contracts/assistant/models';
import { describeAccess } from '../support/rules/describeAccess';

describeAccess("a staff member's assistant message", {
  path: `${getAssistantMessagesPath('staff')}/message-1`,
  data: { text: 'Fly to Rome tomorrow' },
  allowed: { get: ['staff'], list: ['staff'] },
});

describeAccess("a staff member's assistant task", {
  path: `${getAssistantTasksPath('staff')}/task-1`,
  data: { userId: 'staff', state: 'pending' },
  changes: { state: 'approved' },
  allowed: { get: ['staff'], list: ['staff'] },
});
