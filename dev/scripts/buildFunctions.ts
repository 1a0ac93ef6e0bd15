import { buildFunctions, RELEASE_FUNCTIONS } from './functionsBundle';
import { runScript } from './runScript';

runScript(() => buildFunctions(RELEASE_FUNCTIONS));
