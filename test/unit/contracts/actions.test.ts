import { actionsByCallable, getCallableName } from '../../../contracts/actions';

it('gives every action a name that no other callable uses', () => {
  const actionNames = Object.values(actionsByCallable).flatMap(actions => Object.keys(actions));

  expect(actionNames).toEqual([...new Set(actionNames)]);
});

it('finds the callable that serves an action', () => {
  expect(getCallableName('sendReply')).toBe('handleInboxAction');
});
