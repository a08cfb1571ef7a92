import { createIndex, createTable, reference } from '../schema.js';

export async function up(db) {
  await createTable(db, 'networks', {
    name: 'text not null',
    tokenSecret: 'text not null',
    setupCode: 'text not null',
  });

  await createTable(db, 'thresholds', {
    priceVarianceAbs: 'integer not null',
    exchangeVariancePct: 'real not null',
    bufferDiscountMax: 'integer not null',
    bookingProtectionDays: 'integer not null',
    priorityDueDays: 'integer not null',
    standardDueDays: 'integer not null',
  });

  await createTable(db, 'outlets', {
    networkId: reference('networks'),
    name: 'text not null',
    code: 'text not null',
    timeZone: 'text not null',
  });

  await createTable(db, 'users', {
    name: 'text not null',
    email: 'text not null unique',
    role: 'text not null',
    outletIds: 'text not null',
    active: 'integer not null',
    passwordHash: 'text not null',
    sessionEpoch: 'integer not null',
  });

  await createTable(db, 'signInFailures', { count: 'integer not null', since: 'text not null' });

  await createTable(
    db,
    'timeline',
    {
      entity: 'text not null',
      entityId: 'text not null',
      action: 'text not null',
      userId: reference('users', { required: false }),
      outletId: 'text',
      bookingId: 'text',
      before: 'text',
      after: 'text not null',
      reason: 'text',
    },
    { frozen: true },
  );
  await createIndex(db, 'timeline', ['entityId', 'outletId', 'seq']);
  await createIndex(db, 'timeline', ['bookingId', 'outletId', 'seq']);
  await createIndex(db, 'timeline', ['outletId', 'seq']);

  await createTable(db, 'replies', { fingerprint: 'text not null', body: 'text not null' }, { frozen: true });

  await createTable(
    db,
    'media',
    {
      uploadedBy: reference('users'),
      contentType: 'text not null',
      size: 'integer not null',
      sha256: 'text not null',
    },
    { frozen: true },
  );
  await createIndex(db, 'media', ['sha256']);

  await createTable(
    db,
    'mediaLinks',
    { key: reference('media'), outletId: reference('outlets') },
    { frozen: true },
  );
  await createIndex(db, 'mediaLinks', ['key']);
}
