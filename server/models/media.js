import { inOutletsOf, table } from './table.js';

/** A file is its uploader's alone until it is attached. From then on it follows its record's outlets. */
function readableBy(query, user) {
  return query.where((eb) => {
    const links = eb.selectFrom('mediaLinks').select('key').whereRef('mediaLinks.key', '=', 'media.id');
    const unattachedOwn = eb('media.uploadedBy', '=', user.id).and(eb.not(eb.exists(links)));
    return eb.or([eb.exists(inOutletsOf(user, links, 'mediaLinks.outletId')), unattachedOwn]);
  });
}

export const media = table('media', { noun: 'file', scope: readableBy });

export const linkMedia = ({ db, now }, key, outletIds) =>
  db
    .insertInto('mediaLinks')
    .values(outletIds.map((outletId) => ({ id: `${key} ${outletId}`, key, outletId, createdAt: now })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
