import { dayOf } from '#core/days.js';
import { matchKey } from '#core/text.js';
import { errors } from '../errors/index.js';
import { bookingsOfPasses, gatePasses, gatePassPage } from '../models/gatePasses.js';
import { ownOutlet } from '../models/outlets.js';
import { openObservations } from './findings.js';
import { settleGatePass } from './gatePassMatching.js';
import { attachMedia, ownUpload } from './media.js';
import { requireNotFuture } from './outletChecks.js';

const FIELDS = ['vin', 'chassisNo', 'gateOutAt', 'customerName'];

const valuesOf = (source) => Object.fromEntries(FIELDS.map((field) => [field, source[field] ?? null]));
const differ = (one, other) => FIELDS.some((field) => matchKey(one[field]) !== matchKey(other[field]));
const pdfAt = (key) => ({ key, kind: 'PDF', field: 'fileKey' });
const sameFile = async (context, outletId, { sha256 }) =>
  (await gatePasses.find(context, { outletId, sha256 }))[0];

async function present(context, passes) {
  const bookings = await bookingsOfPasses(context, passes);
  return passes.map(({ sha256, ...pass }) => {
    const { bookingNo = null, verified } = bookings.find(({ id }) => id === pass.bookingId) ?? {};
    return { ...pass, bookingNo, problem: pass.reading.problem, verificationMissing: verified === false };
  });
}

export async function listGatePasses(context, query) {
  const page = await gatePassPage(context, query);
  return { ...page, items: await present(context, page.items) };
}

export async function showGatePass(context, { gatePassId }) {
  const [pass] = await present(context, [await gatePasses.get(context, gatePassId)]);
  return { ...pass, observations: await openObservations(context, { gatePassId }) };
}

/** The slow step. A PDF that cannot be read still becomes a gate pass, whose values are typed. */
export async function readGatePass(context, input) {
  const { timeZone } = await ownOutlet(context, input.outletId);
  const file = await ownUpload(context, pdfAt(input.fileKey));
  if (await sameFile(context, input.outletId, file)) return input;
  const read = await context.reader
    .readGatePass(context.mediaStore.pathOf(file), { timeZone })
    .catch((error) => {
      if (error.code === 'busy') throw errors.readerBusy();
      return { problem: 'failed' };
    });
  const gateOutAt = read.gateOutAt && new Date(read.gateOutAt).toISOString();
  return { ...input, reading: { ...valuesOf({ ...read, gateOutAt }), problem: read.problem ?? null } };
}

export async function createGatePass(context, { reading, ...input }) {
  const file = await attachMedia(context, { ...pdfAt(input.fileKey), outletIds: [input.outletId] });
  const upload = { ...input, sha256: file.sha256, uploadedBy: context.user.id, reading, manual: false };
  const pass =
    (await sameFile(context, input.outletId, file)) ??
    (await gatePasses.insert(context, { ...upload, ...valuesOf(reading) }));
  return showGatePass(context, { gatePassId: pass.id });
}

/** Only a match is final. Any other pass may be confirmed again, once a slip in it or in a booking is mended. */
export async function confirmGatePass(context, { gatePassId, ...given }) {
  const pass = await gatePasses.get(context, gatePassId);
  const values = valuesOf({ ...pass, ...given });
  if (!values.vin && !values.chassisNo) throw errors.vehicleMissing();
  const outlet = await ownOutlet(context, pass.outletId);
  requireNotFuture(context, outlet, { gateOutAt: dayOf(values.gateOutAt, outlet.timeZone) });

  if (pass.matchStatus === 'matched') {
    if (differ(values, pass)) throw errors.alreadyConfirmed();
  } else {
    const manual = differ(values, pass.reading) || !pass.reading.vin;
    await settleGatePass(context, pass, { ...values, manual, confirmedAt: pass.confirmedAt ?? context.now });
  }
  return showGatePass(context, { gatePassId });
}
