import { createIndex, createTable, reference } from '../schema.js';

const optionalUser = reference('users', { required: false });

export async function up(db) {
  await createTable(db, 'dsrs', {
    outletId: reference('outlets'),
    reportDate: 'text not null',
    imageKey: reference('media'),
    photoHash: 'text not null',
    status: 'text not null',
    createdBy: reference('users'),
    readingId: 'text',
    extracted: 'text',
    confirmed: 'text',
    readingOutcomes: 'text',
    note: 'text',
    submittedBy: optionalUser,
    submittedAt: 'text',
    recordsAtSubmission: 'text',
    reviewedBy: optionalUser,
    reviewedAt: 'text',
    rejectReason: 'text',
    recordsAtApproval: 'text',
  });
  await createIndex(db, 'dsrs', ['outletId', 'reportDate'], {
    name: 'one_live',
    unique: true,
    where: `status <> 'rejected'`,
  });
  await createIndex(db, 'dsrs', ['reportDate', 'seq']);
  await createIndex(db, 'dsrs', ['outletId', 'reportDate', 'seq']);
  await createIndex(db, 'dsrs', ['status', 'reportDate', 'seq']);
  await createIndex(db, 'dsrs', ['status', 'outletId', 'reportDate', 'seq']);
  await createIndex(db, 'dsrs', ['outletId', 'photoHash']);
  await createIndex(db, 'dsrs', ['reportDate', 'outletId', 'readingOutcomes']);

  await createTable(
    db,
    'dsrReadings',
    {
      dsrId: reference('dsrs'),
      outletId: reference('outlets'),
      imageKey: reference('media'),
      answer: 'text not null',
    },
    { frozen: true },
  );
  await createIndex(db, 'dsrReadings', ['dsrId', 'seq']);

  await createTable(db, 'dsrWordings', {
    outletId: reference('outlets'),
    field: 'text not null',
    text: 'text not null',
    endedAt: 'text',
  });
  await createIndex(db, 'dsrWordings', ['outletId', 'seq']);
}
