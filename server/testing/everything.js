import { createHash } from 'node:crypto';

const COLLECTIONS = [
  'outlets',
  'users',
  'schemes',
  'approvers',
  'prices',
  'dsrs',
  'bookings',
  'payments',
  'gatepasses',
  'verifications',
  'observations',
  'violations',
];

async function wholeList(user, things) {
  const items = [];
  for (let next = ''; next !== null;) {
    const page = await user.get(`/${things}?limit=500&after=${next}`);
    items.push(...page.items);
    next = page.next;
  }
  return items;
}

/** Every record as an admin is shown it, the Timeline, and a hash of each file that they name. */
export async function everythingSeenBy(admin) {
  const seen = { thresholds: await admin.get('/thresholds') };
  for (const things of COLLECTIONS) {
    seen[things] = [];
    for (const { id } of await wholeList(admin, things))
      seen[things].push(await admin.get(`/${things}/${id}`));
  }
  const files = {};
  for (const [, key] of JSON.stringify(seen).matchAll(/"(?:imageKey|fileKey)":"([^"]+)"/g)) {
    files[key] ??= createHash('sha256')
      .update(await admin.get(`/media/${key}`))
      .digest('hex');
  }
  return { ...seen, files, timeline: await wholeList(admin, 'timeline') };
}
