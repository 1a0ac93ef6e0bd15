import { createFunctions } from '../../functions/src/createFunctions';
import { REGION } from '../environment';
import { createLocalDependencies } from './createLocalDependencies';

module.exports = createFunctions(createLocalDependencies, { region: REGION, secrets: [] });
