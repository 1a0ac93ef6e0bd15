import { buildFunctions } from '../../scripts/functionsBundle';
import { runScript } from '../../scripts/runScript';
import { PREVIEW_URL } from '../environment';
import { DEV_FUNCTIONS } from './devFunctions';
import { checkPrerequisites, getChromiumPath } from './prerequisites';
import {
  BACKEND_PORT_NAMES,
  BACKEND_SERVICES,
  BACKEND_URLS,
  getWaitCommand,
  runServices,
  VITE_CONFIG_OPTION,
} from './services';

// The preview builds while the emulators start. This script's arguments go to `playwright test`.
runScript(async () => {
  getChromiumPath();
  await checkPrerequisites([...BACKEND_PORT_NAMES, 'preview']);
  await buildFunctions(DEV_FUNCTIONS);
  await runServices(
    [
      ...BACKEND_SERVICES,
      {
        name: 'preview',
        command: `vite build ${VITE_CONFIG_OPTION} --logLevel error && vite preview ${VITE_CONFIG_OPTION}`,
      },
      {
        name: 'playwright',
        command: `${getWaitCommand([...BACKEND_URLS, PREVIEW_URL])} && playwright test {@}`,
      },
    ],
    {
      additionalArguments: process.argv.slice(2),
      killOthersOn: ['success', 'failure'],
      // The emulators hold nothing to save.
      killSignal: 'SIGKILL',
      successCondition: 'command-playwright',
    },
  );
});
