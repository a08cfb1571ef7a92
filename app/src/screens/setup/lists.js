/** What differs between the three set-up lists. `describe` words one row. */
import { formatDay } from '#core/days.js';
import { labelOf } from '#core/labels.js';
import { newApprover, newPrice, newScheme } from '#core/schemas/policy.js';
import { ApproverFields, PriceFields, SchemeFields } from './RowFields';

export function daysOf({ validFrom, validTo }) {
  if (validFrom && validTo) return `${formatDay(validFrom)} to ${formatDay(validTo)}`;
  return validFrom ? `From ${formatDay(validFrom)}` : validTo && `Until ${formatDay(validTo)}`;
}

export const SCHEMES = {
  name: 'schemes',
  noun: 'scheme',
  title: 'Schemes',
  icon: 'local-offer',
  screens: { list: 'SchemeList', form: 'SchemeForm', import: 'SchemeImport' },
  search: 'Model or variant',
  purpose: 'A scheme caps one kind of discount. A kind that never had one is not checked.',
  columns:
    'Kind, Max amount and Valid from are needed. Valid to, Model, Variant, Outlet and Needs proof may be empty.',
  schema: newScheme,
  Fields: SchemeFields,
  blank: {
    kind: 'sales',
    maxAmount: '',
    validTo: '',
    model: '',
    variant: '',
    outletId: '',
    needsProof: false,
  },
  describe: ({ kind, maxAmount, model, variant, outletId, needsProof }, outletName) => ({
    title: [model ?? 'All models', variant].filter(Boolean).join(' '),
    subtitle: [labelOf(kind), outletId ? outletName(outletId) : 'All outlets', needsProof && 'Needs proof'],
    amount: maxAmount,
    unit: 'at most',
  }),
};

export const APPROVERS = {
  name: 'approvers',
  noun: 'approver',
  title: 'Approvers',
  icon: 'how-to-reg',
  screens: { list: 'ApproverList', form: 'ApproverForm' },
  search: 'Name or title',
  purpose:
    'Approvers are the dealer staff who may sign off a discount. At an outlet with none, any name passes.',
  schema: newApprover,
  Fields: ApproverFields,
  blank: { name: '', title: '', outletIds: [], limit: '', validTo: '' },
  describe: ({ name, title, outletIds, limit }, outletName) => ({
    title: name,
    subtitle: [
      title,
      outletIds.length > 3 ? `${outletIds.length} outlets` : outletIds.map(outletName).join(', '),
    ],
    amount: limit,
    unit: 'per car',
  }),
};

export const PRICES = {
  name: 'prices',
  noun: 'price',
  title: 'Price list',
  icon: 'currency-rupee',
  screens: { list: 'PriceList', form: 'PriceForm', import: 'PriceImport' },
  search: 'Model or variant',
  purpose: 'With a price list, a car booked below its list price shows as a hidden discount.',
  columns: 'Each row needs a Model, Variant, Ex-showroom and Valid from.',
  schema: newPrice,
  Fields: PriceFields,
  blank: { model: '', variant: '', exShowroom: '' },
  describe: ({ model, variant, exShowroom }) => ({
    title: `${model} ${variant}`,
    subtitle: [],
    amount: exShowroom,
    unit: 'ex-showroom',
  }),
};
