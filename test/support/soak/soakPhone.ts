import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import type { NewTeamMessage } from '../../../contracts/team/models';
import type { AppServices } from '../../../src/services/appServices';
import { getBusinessSource, getUserSource } from '../../../src/services/backend/account';
import type { Backend } from '../../../src/services/backend/backend';
import { createDatabase } from '../../../src/services/backend/firebase/database';
import { assertTransferSucceeded, FileTransferError } from '../../../src/services/device/files';
import { connectionResumed, onlineChanged } from '../../../src/shared/redux/connectionSlice';
import { signedIn, type Session } from '../../../src/shared/redux/session/sessionSlice';
import { createAppStore } from '../../../src/shared/redux/store';
import { selectOutboxEntries } from '../../../src/shared/redux/team/outboxSlice';
import { queueMessage } from '../../../src/shared/redux/team/outboxThunks';
import { sendOutbox } from '../../../src/shared/redux/team/sendOutbox';
import { createFakeFiles } from '../app/device/files';
import { createFakeStorage } from '../app/device/storage';
import { uploadFile } from '../backend/media';
import { getProjectId } from '../backend/projectId';
import type { TestMember, TestShop } from '../backend/testShop';
import type { FaultyNetwork } from './faultyNetwork';
import type { Random } from './random';

export const FILE_CONTENT = Buffer.from('Monday: Ben');

/** How often a waiting phone resumes its connection, in place of the outbox's backoff. */
const RESUME_INTERVAL_MS = 100;

export type SoakPhone = Awaited<ReturnType<typeof createSoakPhone>>;

/** The app's real store, outbox and Firestore client, under the real rules, on a faulty network. */
export async function createSoakPhone(
  shop: TestShop,
  member: TestMember,
  random: Random,
  { sendOnce }: FaultyNetwork,
) {
  const app = initializeApp({ projectId: getProjectId() }, member.id);
  const firestore = getFirestore(app);
  const { hostname, port } = new URL(`http://${process.env.FIRESTORE_EMULATOR_HOST}`);
  connectFirestoreEmulator(firestore, hostname, Number(port), {
    mockUserToken: { sub: member.id },
  });
  const database = createDatabase(firestore);

  const backend: Omit<Backend, 'auth'> = {
    ...database,
    createDocument: (...parameters) => sendOnce(() => database.createDocument(...parameters)),
    callAction: (action, input) => sendOnce(() => shop.callAction(member, action, input)),
    getServerTimeMs: () => Date.now(),
  };
  const files = createFakeFiles();
  files.uploadFile.mockImplementation(async (_uri, target) => {
    if (random.hasChance(30)) {
      throw new FileTransferError('failed', 'Injected upload failure');
    }
    assertTransferSucceeded(await uploadFile(target, FILE_CONTENT));
  });
  // The outbox uses no other service.
  const services = {
    backend,
    device: { files, storage: createFakeStorage() },
  } as unknown as AppServices;
  const session = {
    user: await database.getDocument(getUserSource(member.id)),
    business: await database.getDocument(getBusinessSource(shop.businessId)),
  } as Session;

  function launchApp() {
    const store = createAppStore(services);
    store.dispatch(signedIn(session));
    return {
      store,
      stop: sendOutbox({ ...services, store, userId: member.id, businessId: shop.businessId }),
    };
  }
  let running = launchApp();

  function setOnline(isOnline: boolean) {
    running.store.dispatch(onlineChanged({ isOnline, timeMs: Date.now() }));
    running.store.dispatch(connectionResumed());
  }

  /** Taps Retry on each failed message and returns true if nothing is left to send. */
  function retryUnsent(): boolean {
    const state = running.store.getState();
    const unsent = selectOutboxEntries(state).filter(entry => entry.state !== 'sent');
    unsent
      .filter(entry => entry.state === 'failed')
      .forEach(entry => running.store.dispatch(queueMessage(entry.message)));
    return state.outbox.isRestored && unsent.length === 0;
  }

  return {
    member,
    files,
    setOnline,
    queueMessage: (message: NewTeamMessage) => running.store.dispatch(queueMessage(message)),
    restart() {
      running.stop();
      running = launchApp();
    },
    waitUntilSent: () =>
      new Promise<void>(resolve => {
        const interval = setInterval(() => {
          setOnline(true);
          if (retryUnsent()) {
            clearInterval(interval);
            resolve();
          }
        }, RESUME_INTERVAL_MS);
      }),
    close() {
      running.stop();
      return deleteApp(app);
    },
  };
}
