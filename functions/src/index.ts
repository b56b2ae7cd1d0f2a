import { createFunctions } from './createFunctions';

module.exports = createFunctions();
