import { getReleaseConfig } from '../../../src/config/releaseConfig';
import { createFirebaseClients } from '../../../src/services/backend/firebase';
import { createActionClient } from '../../../src/services/backend/firebase/actionClient';

jest.mock('firebase/auth', () => ({ initializeAuth: jest.fn() }));
jest.mock('firebase/firestore', () => ({ initializeFirestore: jest.fn() }));

const config = { apiKey: 'key', projectId: 'demo-shop', region: 'europe-west2' };

it('names each empty setting', () => {
  expect(() => getReleaseConfig({ ...config, apiKey: '', region: '' })).toThrow('apiKey, region');
});

it("calls a function in the configured region with React Native's URL class", async () => {
  globalThis.URL = jest.requireActual('react-native/Libraries/Blob/URL').URL;
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response(JSON.stringify({ result: { serverTimeMs: 0 } })));
  const clients = createFirebaseClients({
    ...getReleaseConfig(config),
    authPersistence: { type: 'NONE' },
    firestoreSettings: {},
  });

  await createActionClient(clients.functions).callAction('setOnDuty', { onDuty: true });

  expect(fetchSpy.mock.lastCall?.[0]).toBe(
    'https://europe-west2-demo-shop.cloudfunctions.net/handleAccountAction',
  );
});
