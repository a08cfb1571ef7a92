import { atField, catalogue } from './refusal.js';

export const errors = catalogue({
  vehicleMissing: [400, () => atField('vin', 'Enter the VIN or the chassis number')],
  alreadyConfirmed: [409, 'This gate pass is already confirmed with other values'],
  readerBusy: [503, 'The server is busy reading other files. Try again shortly'],
});
