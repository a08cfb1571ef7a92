import { rupees } from '#core/money.js';
import { Blank, KeyValue, Section, StatusPill } from '../../../components';
import { ExchangeVariance } from '../ExchangeVariance';

const HINTS = {
  pending: 'To be confirmed or dropped at delivery.',
  dropped: 'The customer kept this vehicle, so nothing comes off the price.',
};

export function ExchangeTab({ booking: { exchange }, audit }) {
  if (!exchange) {
    return (
      <Blank
        icon="swap-horiz"
        title="No exchange"
        hint="A trade-in is entered with the booking or the delivery."
      />
    );
  }
  const { oldVehicle, status, bookedValuation, finalValuation } = exchange;
  return (
    <Section title={oldVehicle} hint={HINTS[status]} action={<StatusPill code={status} />}>
      <KeyValue label="Booked valuation" value={rupees(bookedValuation)} />
      {status === 'confirmed' && <KeyValue label="Final valuation" value={rupees(finalValuation)} />}
      <ExchangeVariance exchange={exchange} thresholdPct={audit?.exchangeVariancePct} />
    </Section>
  );
}
