import type { ActionInput, ActionName } from '../../contracts/actions';
import { useServices } from '../shared/context/ServicesContext';
import { useSubmit, type Submission } from './useSubmit';

/** `useSubmit` for an operation that is one action. */
export function useAction<Name extends ActionName>(action: Name): Submission<[ActionInput<Name>]> {
  const { backend } = useServices();
  return useSubmit((input: ActionInput<Name>) => backend.callAction(action, input));
}
