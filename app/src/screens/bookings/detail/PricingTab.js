import { formatDay } from '#core/days.js';
import { labelOf } from '#core/labels.js';
import { rupees } from '#core/money.js';
import { dues } from '#core/rules/dues.js';
import { priceComponents, priceVariance } from '#core/rules/priceVariance.js';
import { isDelivered, total } from '#core/sale.js';
import { FigureRow, KeyValue, Notice, Section, Stack, Table, Text, TwoColumns } from '../../../components';
import { useLargeText } from '../../../hooks';
import { DueBreakdown } from '../DueBreakdown';
import { signed } from '../wording';
import { MoneyTrail } from './MoneyTrail';
import { Payments } from './Payments';

const cell = (row, text) => <Text variant={row.kind === 'total' ? 'label' : 'small'}>{text}</Text>;

const deliveredCell = (row) => (
  <>
    {cell(row, rupees(row.deliveredAmount))}
    {row.deliveredAmount !== row.bookedAmount && (
      <Text variant="tag" tone="warning">
        {signed(row.deliveredAmount - row.bookedAmount)}
      </Text>
    )}
  </>
);

const COLUMNS = [
  { key: 'kind', title: 'Component', flex: 1.1, render: (row) => cell(row, labelOf(row.kind)) },
  { key: 'booked', title: 'Booked', align: 'right', render: (row) => cell(row, rupees(row.bookedAmount)) },
  { key: 'delivered', title: 'Delivered', align: 'right', render: deliveredCell },
];

/** In large text, three columns do not fit a phone. */
function BothPrices({ kind, bookedAmount, deliveredAmount }) {
  const tone = deliveredAmount === bookedAmount ? 'text' : 'warning';
  const figures = [
    { label: 'Booked', value: rupees(bookedAmount), share: 0.45 },
    { label: 'Delivered', value: rupees(deliveredAmount), share: 0.45, tone },
  ];
  return (
    <Stack gap="xs">
      <Text variant="label">{labelOf(kind)}</Text>
      <FigureRow figures={figures} />
    </Stack>
  );
}

function Prices({ booking, priceVarianceAbs }) {
  const [bookedAmount, deliveredAmount] = ['booking', 'delivery'].map((stage) =>
    total(booking.priceLines, stage),
  );
  const charged = priceComponents(booking).filter((row) => row.bookedAmount || row.deliveredAmount);
  const rows = [...charged, { kind: 'total', bookedAmount, deliveredAmount }];
  const inTurn = useLargeText() && isDelivered(booking);
  const isChecked = isDelivered(booking) && priceVarianceAbs !== undefined;
  const isPast = isChecked && priceVariance(booking, { thresholds: { priceVarianceAbs } }).length > 0;
  return (
    <Section title="Price">
      {inTurn ? (
        rows.map((row) => <BothPrices key={row.kind} {...row} />)
      ) : (
        <Table columns={isDelivered(booking) ? COLUMNS : COLUMNS.slice(0, -1)} rows={rows} />
      )}
      {isChecked && (
        <Notice
          tone={isPast ? 'danger' : 'success'}
          title={`Price variance ${signed(deliveredAmount - bookedAmount)}`}
          message={`${isPast ? 'Past' : 'Within'} the ${rupees(priceVarianceAbs)} allowed either way.`}
        />
      )}
    </Section>
  );
}

function Balance({ booking }) {
  const figures = dues(booking);
  const { paid, balance } = figures;
  if (booking.status === 'cancelled')
    return <KeyValue strong label="Held, not refunded" value={rupees(paid)} />;
  return (
    <>
      <DueBreakdown {...figures} />
      <KeyValue label="Paid" value={rupees(paid)} />
      <KeyValue
        strong
        label={balance < 0 ? 'Overpaid' : 'Balance'}
        value={rupees(Math.abs(balance))}
        tone={balance === 0 ? 'success' : 'warning'}
      />
    </>
  );
}

function Particulars({ booking }) {
  const dayRow = (name) =>
    booking[name] && <KeyValue key={name} label={labelOf(name)} value={formatDay(booking[name])} />;
  return (
    <Section title="Particulars">
      {['bookingNo', 'model', 'variant', 'vin', 'chassisNo'].map((name) => (
        <KeyValue key={name} label={labelOf(name)} value={booking[name]} />
      ))}
      {['bookingDate', 'deliveryDate', 'ndcDate'].map(dayRow)}
      <KeyValue label="Revision" value={booking.revision} />
    </Section>
  );
}

export function PricingTab({ booking, audit }) {
  const left = (
    <>
      <Prices booking={booking} priceVarianceAbs={audit?.priceVarianceAbs} />
      <Section title="Account">
        <Balance booking={booking} />
      </Section>
    </>
  );
  const right = (
    <>
      <Payments booking={booking} />
      <Particulars booking={booking} />
    </>
  );
  return (
    <>
      {booking.status === 'cancelled' ? (
        <Notice tone="neutral" icon="block" title="Cancelled" message={booking.cancelReason} />
      ) : (
        <MoneyTrail booking={booking} />
      )}
      <TwoColumns left={left} right={right} />
    </>
  );
}
