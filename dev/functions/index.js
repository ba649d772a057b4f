import { createFunctions } from '../../functions/src/createFunctions.js';
import { createDevAdapters } from './createDevAdapters.js';

export const { api, maintenance } = createFunctions({ createAdapters: createDevAdapters });
