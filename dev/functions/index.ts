import { createFunctions } from '@/functions/src/createFunctions';
import { checkDevReceipt } from '../standIns/devReceipt';

module.exports = createFunctions(checkDevReceipt);
