/** The addresses and credentials of the local environment. None of them is valid anywhere else. */
export const PROJECT_ID = 'demo-tillside';
export const REGION = 'us-central1';

/** The emulators' ports are also in firebase.dev.json. */
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  metro: 8081,
  preview: 5173,
  simulator: 4100,
} as const;

export const LOOPBACK_HOST = '127.0.0.1';
export const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/${REGION}`;
export const PLATFORM_API_URL = `${FUNCTIONS_URL}/platformApi`;
export const SIMULATOR_URL = `http://${LOOPBACK_HOST}:${PORTS.simulator}`;
export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PORTS.preview}`;

export const PLATFORM_API_SECRET = 'whsec_bG9jYWwtcGxhdGZvcm0tYXBpLXNlY3JldC0wMDAx';
export const PLATFORM_WEBHOOK_SECRET = 'whsec_bG9jYWwtcGxhdGZvcm0taG9vay1zZWNyZXQtMDAx';
