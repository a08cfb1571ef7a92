import { labelOf } from '#core/labels.js';
import { rupees, sumAmounts } from '#core/money.js';
import { dues } from '#core/rules/dues.js';
import { deliveredVas, freeVasAmount } from '#core/rules/vas.js';
import { isDelivered } from '#core/sale.js';
import { Blank, FigureCard, Grid, RecordCard, StatusPill } from '../../../components';
import { dotted } from '../../../utils';

const LOOKS = {
  billed: { tone: 'success', label: 'Billed' },
  to_bill: { tone: 'neutral', icon: 'schedule', label: 'Not billed yet' },
  unbilled: { tone: 'danger', label: 'Not billed' },
  left_out: { tone: 'danger', label: 'Left out' },
  free: { tone: 'danger', icon: 'redeem', label: 'Free' },
  dropped: { code: 'dropped' },
};

const asBooked = (line) => ({
  ...line,
  bookedAmount: line.amount,
  state: (line.dropped && 'dropped') || (line.billed ? 'billed' : 'to_bill'),
});

function historyOf({ state, amount, bookedAmount }) {
  if (state === 'left_out') return 'Booked, but the delivery neither bills nor drops it';
  if (bookedAmount === null) return 'Added at delivery';
  return bookedAmount !== amount && `Booked at ${rupees(bookedAmount)}`;
}

export function VasTab({ booking }) {
  const delivered = isDelivered(booking);
  const lines = delivered ? deliveredVas(booking) : booking.vasLines.map(asBooked);
  if (lines.length === 0) {
    return (
      <Blank
        icon="build"
        title="No value added services"
        hint="Warranty, roadside assistance and accessories are entered with the booking or the delivery."
      />
    );
  }
  const givenAway = freeVasAmount(booking);
  const toBill = sumAmounts(lines.filter(({ state }) => state === 'to_bill'));
  return (
    <>
      <Grid wideColumns={2}>
        <FigureCard label="Billed" tone="success" value={rupees(dues(booking).vasAmount)} />
        <FigureCard
          label={delivered ? 'Not charged' : 'Still to bill'}
          tone={givenAway > 0 ? 'danger' : 'neutral'}
          value={rupees(givenAway + toBill)}
        />
      </Grid>
      {lines.map((line, place) => (
        <RecordCard
          key={place}
          title={line.description}
          subtitle={line.description !== labelOf(line.kind) && labelOf(line.kind)}
          pill={<StatusPill {...LOOKS[line.state]} />}
          rows={[
            {
              icon: 'receipt-long',
              text: dotted(rupees(line.amount), line.invoiceNo && `Invoice ${line.invoiceNo}`),
            },
            { icon: 'history', text: historyOf(line) },
          ]}
        />
      ))}
    </>
  );
}
