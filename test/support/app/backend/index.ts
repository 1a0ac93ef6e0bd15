import type { Backend } from '../../../../src/services/backend/backend';
import { createFakeActionClient } from './fakeActionClient';
import { createFakeAuth } from './fakeAuth';
import { createFakeDatabase } from './fakeDatabase';

export type FakeBackend = ReturnType<typeof createFakeBackend>;

export function createFakeBackend() {
  return {
    auth: createFakeAuth(),
    ...createFakeDatabase(),
    ...createFakeActionClient(),
  } satisfies Backend;
}
