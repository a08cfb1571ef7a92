import writeWorkbook from 'write-excel-file/node';
import { fileForm } from './client.js';

const LONG_AGO = '2020-01-01';

export const addScheme = (admin, overrides) =>
  admin.post('/schemes', { kind: 'sales', maxAmount: 20_000, validFrom: LONG_AGO, ...overrides });

export const addApprover = (admin, outlet, overrides) =>
  admin.post('/approvers', {
    name: 'GM',
    title: 'General manager',
    outletIds: [outlet.id],
    limit: 50_000,
    ...overrides,
  });

export const addPrice = (admin, overrides) =>
  admin.post('/prices', {
    model: 'Aria',
    variant: 'ZX',
    exShowroom: 850_000,
    validFrom: LONG_AGO,
    ...overrides,
  });

export const csvForm = (...lines) => fileForm(Buffer.from(lines.join('\n')), 'list.csv');

/** An XLSX file from `{ sheet name: rows }`, written by a library that the product does not use. */
export function workbookOf(sheets) {
  const list = Object.entries(sheets).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy' }));
  return writeWorkbook(list).toBuffer();
}
