import type { z } from 'zod';
import { accountActions } from './account/actions';
import type { OutputOf } from './actionContract';
import { assistantActions } from './assistant/actions';
import { callsActions } from './calls/actions';
import { inboxActions } from './inbox/actions';
import { noticeActions } from './notices/actions';
import { ocrActions, pocketActions } from './pocket/actions';
import { minutesActions } from './pocket/minutes/actions';
import { shopActions } from './shop/actions';
import { teamActions } from './team/actions';

/** Every callable function, with the actions that it serves. Action names are globally unique. */
export const actionsByCallable = {
  handleAccountAction: accountActions,
  handleCallsAction: callsActions,
  handleInboxAction: inboxActions,
  handleTeamAction: teamActions,
  handlePocketAction: pocketActions,
  handleOcrAction: ocrActions,
  handleMinutesAction: minutesActions,
  handleShopAction: shopActions,
  handleNoticeAction: noticeActions,
  handleAssistantAction: assistantActions,
};

export type CallableName = keyof typeof actionsByCallable;
type TableOf<Callable extends CallableName> = (typeof actionsByCallable)[Callable];

export type ActionName = { [Callable in CallableName]: keyof TableOf<Callable> }[CallableName];

export type ContractOf<Name extends ActionName> = {
  [Callable in CallableName]: Name extends keyof TableOf<Callable>
    ? TableOf<Callable>[Name]
    : never;
}[CallableName];

export type ActionInput<Name extends ActionName> = z.input<ContractOf<Name>['input']>;
export type ActionOutput<Name extends ActionName> = OutputOf<ContractOf<Name>>;

export function getCallableName(action: ActionName): CallableName {
  const entry = Object.entries(actionsByCallable).find(([, actions]) => action in actions);
  if (!entry) {
    throw new Error(`No callable serves action "${action}"`);
  }
  return entry[0] as CallableName;
}
