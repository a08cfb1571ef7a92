import { labelOf } from '#core/labels.js';
import { rupees } from '#core/money.js';
import { matchKey } from '#core/text.js';
import { dotted } from '../../../utils';
import { faultOf } from '../wording';

function allowanceText({ allowedAmount, excessAmount }) {
  if (allowedAmount === null) return 'Not checked: no scheme of this kind is set up';
  return dotted(`Allowed ${rupees(allowedAmount)}`, excessAmount > 0 && `${rupees(excessAmount)} over`);
}

/** What one discount line is allowed, and what saving it would raise, from the audit of the whole form. */
export function lineCheck(line, { audit, findings }) {
  const kind = audit.kinds.find((each) => each.kind === line.kind);
  const isSame = (approval) =>
    ['approvedBy', 'proofRef'].every((name) => matchKey(approval[name]) === matchKey(line[name]));
  const approval = line.amount > 0 && kind.approvals.find(isSame);
  const check = { allowance: allowanceText(kind), needsProof: kind.needsProof };
  if (!approval) return { ...check, tone: 'neutral' };

  const isFound = (key) => findings.some(({ reasonKeys }) => reasonKeys.includes(key));
  const isBuffer = line.kind === 'buffer';
  const isOverScheme = isFound(`over_scheme:${line.kind}`);
  const { approvedBy, limit, status } = audit.authority;
  const fault = dotted(
    faultOf(approval),
    (isBuffer || isOverScheme) && status === 'breach' && `${approvedBy} may approve ${rupees(limit)} a car`,
  );
  const rules = [
    (fault || (isBuffer && isFound('over_buffer_cap'))) && 'unauthorized_discount',
    isOverScheme && 'discount_over_limit',
  ].filter(Boolean);

  if (rules.length === 0) return { ...check, tone: kind.allowedAmount === null ? 'neutral' : 'success' };
  const raises = `Saving would raise: ${rules.map(labelOf).join(', ')}`;
  return { ...check, tone: 'warning', message: fault ? `${fault}. ${raises}` : raises };
}
