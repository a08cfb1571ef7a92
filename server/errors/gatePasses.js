import { atField } from './refusal.js';

export default {
  vehicleMissing: [400, () => atField('vin', 'Enter the VIN or the chassis number')],
  alreadyConfirmed: [409, 'This gate pass is already confirmed with other values'],
};
