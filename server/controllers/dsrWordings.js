import { matchKey } from '#core/text.js';
import { errors } from '../errors/index.js';
import { dsrWordings, wordingsInUse } from '../models/dsrs.js';
import { ownOutlet } from '../models/outlets.js';

const MOST_WORDINGS = 40;

export const listWordings = (context, { outletId, ...paging }) =>
  dsrWordings.page(dsrWordings.visible(context, { outletId }), paging);

export const showWording = (context, { wordingId }) => dsrWordings.get(context, wordingId);

export async function addWording(context, wording) {
  await ownOutlet(context, wording.outletId);
  const inUse = await wordingsInUse(context, wording.outletId);
  const same = inUse.find(({ text }) => matchKey(text) === matchKey(wording.text));
  if (same) throw errors.wordingTaken(same.field);
  if (inUse.length >= MOST_WORDINGS) throw errors.tooManyWordings(MOST_WORDINGS);
  return dsrWordings.insert(context, wording);
}

export async function endWording(context, { wordingId }) {
  const wording = await dsrWordings.get(context, wordingId);
  if (wording.endedAt) throw errors.wordingEnded();
  return dsrWordings.update(context, wording, { endedAt: context.now }, { action: 'ended' });
}
