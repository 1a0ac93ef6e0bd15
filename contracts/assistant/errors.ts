export type AssistantErrorDetails = { code: 'task_already_decided' };
