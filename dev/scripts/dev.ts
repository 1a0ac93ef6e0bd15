import { rm } from 'node:fs/promises';
import { LOOPBACK_HOST, PORTS, PREVIEW_URL } from '../environment';
import { MEDIA_DIRECTORY } from '../functions/mediaDirectory';
import { buildFunctions, DEV_FUNCTIONS, watchFunctions } from './functionsBundle';
import { checkPrerequisites } from './prerequisites';
import { runScript } from './runScript';
import {
  BACKEND_PORT_NAMES,
  BACKEND_SERVICES,
  BACKEND_URLS,
  getWaitCommand,
  runServices,
  VITE_CONFIG_OPTION,
} from './services';

const METRO_STATUS_URL = `http://${LOOPBACK_HOST}:${PORTS.metro}/status`;

runScript(async () => {
  await checkPrerequisites([...BACKEND_PORT_NAMES, 'metro', 'preview']);
  await rm(MEDIA_DIRECTORY, { recursive: true, force: true });
  await buildFunctions(DEV_FUNCTIONS);
  await watchFunctions(DEV_FUNCTIONS);
  await runServices(
    [
      ...BACKEND_SERVICES,
      {
        name: 'metro',
        command: `react-native start --host ${LOOPBACK_HOST} --port ${PORTS.metro} --no-interactive`,
      },
      { name: 'preview', command: `vite ${VITE_CONFIG_OPTION}` },
      {
        name: 'seed',
        command: `${getWaitCommand([...BACKEND_URLS, METRO_STATUS_URL, PREVIEW_URL])} && tsx dev/seed/main.ts`,
      },
    ],
    { killOthersOn: ['failure'] },
  );
});
