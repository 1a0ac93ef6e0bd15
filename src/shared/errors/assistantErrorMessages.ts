import type { AssistantErrorDetails } from '../../../contracts/assistant/errors';
import type { ErrorMessages } from './errorMessages';

export const assistantErrorMessages: ErrorMessages<AssistantErrorDetails> = {
  task_already_decided: 'You have already decided this task.',
};
