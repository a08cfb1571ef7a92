import { createIndex, createTable, reference } from '../schema.js';

export async function up(db) {
  await createTable(db, 'verifications', {
    outletId: reference('outlets'),
    bookingId: reference('bookings'),
    status: 'text not null',
    startedBy: reference('users'),
    submittedAt: 'text',
  });
  await createIndex(db, 'verifications', ['bookingId', 'outletId', 'seq']);
  await createIndex(db, 'verifications', ['status', 'outletId', 'seq']);
  await createIndex(db, 'verifications', ['status', 'seq']);
  await createIndex(db, 'verifications', ['outletId', 'seq']);

  await createTable(
    db,
    'verificationPhotos',
    {
      verificationId: reference('verifications'),
      outletId: reference('outlets'),
      bookingId: reference('bookings'),
      step: 'text not null',
      imageKey: reference('media'),
      lat: 'real not null',
      lng: 'real not null',
      accuracyM: 'real not null',
      takenAt: 'text not null',
      label: 'text not null',
    },
    { frozen: true },
  );
  await createIndex(db, 'verificationPhotos', ['verificationId', 'seq']);
}
