import path from 'node:path';
import { concurrently } from 'concurrently';
import { PLATFORM_API_URL, PROJECT_ID, SIMULATOR_URL } from '../environment';
import { DEV_FUNCTIONS } from './devFunctions';

const START_TIMEOUT_MS = 180_000;
const STOP_TIMEOUT_MS = 4000;

/** The environment of every local process. */
const LOCAL_ENVIRONMENT = {
  // These three keep the Google libraries, the Firebase CLI and npm off the network.
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  // The emulator starts one process per concurrent request, up to this limit.
  FUNCTIONS_EMULATOR_PARALLEL: process.env.FUNCTIONS_EMULATOR_PARALLEL ?? '3',
  // The Vite config imports dev/environment.ts, which the bundling config loader supports.
  VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true',
  // In seconds. The default of 10 is too short while the other services start.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  // The functions run in another working directory.
  SPEECH_MODEL_PATH: process.env.SPEECH_MODEL_PATH && path.resolve(process.env.SPEECH_MODEL_PATH),
};

interface Service {
  name: string;
  command: string;
}

export const VITE_CONFIG_OPTION = '--config dev/preview/vite.config.mts';

export const BACKEND_PORT_NAMES = ['auth', 'firestore', 'functions', 'simulator'] as const;
export const BACKEND_URLS = [PLATFORM_API_URL, SIMULATOR_URL];
export const BACKEND_SERVICES: Service[] = [
  {
    name: 'emulators',
    // The emulator keeps running if the bundle throws while it loads, so node loads it first.
    command: `node ${DEV_FUNCTIONS.outputDirectory} && firebase emulators:start --only auth,firestore,functions --config firebase.dev.json --project ${PROJECT_ID} --log-verbosity QUIET`,
  },
  { name: 'simulator', command: 'tsx dev/simulator/server/main.ts' },
];

/** Returns a shell command that exits once each of `urls` answers with a 2xx status. */
export function getWaitCommand(urls: string[]): string {
  return `wait-on --timeout ${START_TIMEOUT_MS} --simultaneous 1 ${urls.join(' ')}`;
}

/** Runs `services` with LOCAL_ENVIRONMENT, and rejects if `options.successCondition` is not met. */
export async function runServices(
  services: Service[],
  options: Parameters<typeof concurrently>[1],
): Promise<void> {
  const commands = services.map(service => ({ ...service, env: LOCAL_ENVIRONMENT }));
  const run = concurrently(commands, { prefixColors: ['auto'], ...options });
  // The Firebase CLI can stall in its clean shutdown, and the emulators hold nothing to save.
  process.once('SIGINT', () => {
    setTimeout(() => run.commands.forEach(command => command.kill('SIGKILL')), STOP_TIMEOUT_MS);
  });
  await run.result.catch(() => {
    throw new Error('A command failed. Its output is above.');
  });
}
