import { createIndex, createTable, reference } from '../schema.js';

export async function up(db) {
  await createTable(
    db,
    'gatePasses',
    {
      outletId: reference('outlets'),
      fileKey: reference('media'),
      sha256: 'text not null',
      uploadedBy: reference('users'),
      reading: 'text not null',
      vin: 'text',
      chassisNo: 'text',
      gateOutAt: 'text',
      customerName: 'text',
      manual: 'integer not null',
      matchStatus: 'text',
      bookingId: reference('bookings', { required: false }),
      confirmedAt: 'text',
    },
    { frozen: ['fileKey', 'reading'] },
  );
  await createIndex(db, 'gatePasses', ['outletId', 'sha256'], { unique: true });
  await createIndex(db, 'gatePasses', ['outletId', 'seq']);
  await createIndex(db, 'gatePasses', ['matchStatus', 'outletId', 'seq']);
  await createIndex(db, 'gatePasses', ['matchStatus', 'seq']);
  await createIndex(db, 'gatePasses', ['bookingId', 'outletId', 'seq']);
  for (const column of ['vin', 'chassisNo']) await createIndex(db, 'gatePasses', [column]);
}
