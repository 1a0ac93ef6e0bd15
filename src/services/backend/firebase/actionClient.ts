import { httpsCallable, type Functions } from 'firebase/functions';
import type { ActionResponse } from '../../../../contracts/actionContract';
import {
  getCallableName,
  type ActionInput,
  type ActionName,
  type ActionOutput,
} from '../../../../contracts/actions';
import type { ActionClient } from '../backend';
import { rethrowAsAppError } from './errors';

export function createActionClient(functions: Functions): ActionClient {
  let clockOffsetMs = 0;

  return {
    async callAction<Name extends ActionName>(action: Name, input: ActionInput<Name>) {
      const callable = httpsCallable<unknown, ActionResponse<ActionOutput<Name>>>(
        functions,
        getCallableName(action),
      );
      // The SDK encodes undefined as null, which an optional field rejects. JSON omits it.
      const request: unknown = JSON.parse(JSON.stringify({ action, input }));
      const { data } = await callable(request).catch(rethrowAsAppError);
      clockOffsetMs = data.serverTimeMs - Date.now();
      return data.output;
    },
    getServerTimeMs: () => Date.now() + clockOffsetMs,
  };
}
