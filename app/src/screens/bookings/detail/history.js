/** Timeline entries and revisions in plain words. */
import { formatDay, formatInstant } from '#core/days.js';
import { labelOf } from '#core/labels.js';
import { formatRupees } from '#core/money.js';
import { atStage, LINE_LISTS } from '#core/sale.js';
import { dotted } from '../../../utils';

const TITLES = {
  'booking created': 'Booking entered',
  'booking delivered': 'Delivery recorded',
  'booking delivery_corrected': 'Delivery corrected',
  'booking gated_out': 'Gated out',
  'booking verified': 'Vehicle verified',
  'payment created': 'Payment recorded',
  'observation commented': 'Comment on an observation',
  'observation corrected': 'Observation marked corrected',
  'observation returned': 'Corrected breach is back',
  'observation converted': 'Observation made a violation',
  'violation commented': 'Comment on a violation',
};

export function titleOf({ entity, action, after }) {
  if (after?.refund) return 'Refund recorded';
  if (after?.step) return `${labelOf(after.step)} photo taken`;
  return TITLES[`${entity} ${action}`] ?? `${labelOf(entity)} ${labelOf(action).toLowerCase()}`;
}

const showing = (format, ...names) => names.map((name) => [name, format]);

/** The fields worth reading, in order. Ids, keys and bookkeeping are left out. */
const FIELDS = [
  ...showing(labelOf, 'type', 'status', 'outcome'),
  ...showing(
    String,
    'bookingNo',
    'customerName',
    'model',
    'variant',
    'vin',
    'chassisNo',
    'expected',
    'actual',
  ),
  ...showing(formatRupees, 'amount', 'recoveredAmount'),
  ...showing(String, 'payerName', 'description', 'text'),
  ...showing(labelOf, 'mode'),
  ...showing(() => 'Yes', 'thirdParty'),
  ...showing((day) => formatDay(day), 'bookingDate', 'deliveryDate', 'ndcDate', 'paidOn'),
];

function lineFact(
  list,
  { stage, kind, description, amount, approvedBy, proofRef, billed, dropped, invoiceNo },
) {
  const name = description ?? `${labelOf(kind)}${list === 'discountLines' ? ' discount' : ''}`;
  const billing = list === 'vasLines' && ((dropped && 'dropped') || (billed ? 'billed' : 'not billed'));
  return [`${name} at ${stage}`, dotted(formatRupees(amount), approvedBy, proofRef, billing, invoiceNo)];
}

const exchangeFacts = ({ oldVehicle, bookedValuation, status, finalValuation }) => [
  ['Exchange', dotted(oldVehicle, formatRupees(bookedValuation))],
  ['Exchange status', dotted(labelOf(status), status === 'confirmed' && formatRupees(finalValuation))],
];

/** A record, or the changed part of one, as a Map of label to text. Money is in rupees. */
export function factsOf(record, { timeZone, nameOf }) {
  const isSet = (name) => Boolean(record?.[name]) || record?.[name] === 0;
  const pairs = [
    ...FIELDS.filter(([name]) => isSet(name)).map(([name, format]) => [labelOf(name), format(record[name])]),
    ...(isSet('outletId') && isSet('revision') ? [['Outlet', nameOf(record.outletId)]] : []),
    ...(isSet('gateOutAt') ? [[labelOf('gateOutAt'), formatInstant(record.gateOutAt, timeZone)]] : []),
    ...LINE_LISTS.filter(isSet).flatMap((list) => record[list].map((line) => lineFact(list, line))),
    ...(isSet('exchange') ? exchangeFacts(record.exchange) : []),
  ];
  const facts = new Map();
  for (const [label, text] of pairs)
    facts.set(label, facts.has(label) ? `${facts.get(label)} + ${text}` : text);
  return facts;
}

/** A first delivery is told by how its lines differ from the booking's. */
function againstBooking({ before, after }) {
  const linesAt = (stage) =>
    Object.fromEntries(
      LINE_LISTS.map((list) => [
        list,
        atStage(after[list] ?? [], stage).map((line) => ({ ...line, stage: 'delivery' })),
      ]),
    );
  return { before: { ...before, ...linesAt('booking') }, after: { ...after, ...linesAt('delivery') } };
}

function changesOf(entry, place) {
  const [before, after] = [factsOf(entry.before, place), factsOf(entry.after, place)];
  return [...new Set([...after.keys(), ...before.keys()])]
    .map((label) => ({ label, before: before.get(label), after: after.get(label) }))
    .filter((change) => change.before !== change.after);
}

/** An edit gives its `changes`, old beside new. A new record has nothing old, so it is summed up in the `note`. */
export function accountOf(entry, place) {
  const { before, after, action, reason } = entry;
  if (!before) {
    const facts = [...factsOf({ ...after, status: null }, place)];
    return { note: facts.map(([label, text]) => `${label}: ${text}`).join('\n') };
  }
  const changes = changesOf(action === 'delivered' ? againstBooking(entry) : entry, place);
  return { note: reason && `Reason: ${reason}`, changes };
}
