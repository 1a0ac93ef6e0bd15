import { rm } from 'node:fs/promises';
import { buildFunctions } from '../../scripts/functionsBundle';
import { runScript } from '../../scripts/runScript';
import { LOOPBACK_HOST, PORTS, PREVIEW_URL } from '../environment';
import { MEDIA_DIRECTORY } from '../functions/mediaDirectory';
import { DEV_FUNCTIONS, watchDevFunctions } from './devFunctions';
import { checkPrerequisites } from './prerequisites';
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
  await watchDevFunctions();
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
