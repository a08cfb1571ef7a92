import { rupees } from '#core/money.js';
import { dotted } from '../../utils';

export const TAB_NAMES = [
  'Pricing',
  'Discounts',
  'VAS',
  'Exchange',
  'Verification',
  'Observations',
  'Timeline',
];

export const carOf = ({ model, variant }) => `${model} ${variant}`;
export const signed = (paise) => `${paise > 0 ? '+' : ''}${rupees(paise)}`;

/** Why an approval does not count, or undefined if it does. */
export const faultOf = ({ standing, proofFault }) =>
  dotted(
    {
      missing: 'No approver',
      unknown: 'Not on the list of approvers',
      lapsed: 'No authority on this date',
      other_outlet: 'Approves only for another outlet',
    }[standing],
    { missing: 'Proof missing', reused: 'Proof used for another customer' }[proofFault],
  ) || undefined;
