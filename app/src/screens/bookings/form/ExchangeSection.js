import { rupees } from '#core/money.js';
import { useFormikContext } from 'formik';
import { MoneyField, PillField, Section, SwitchField, TextField } from '../../../components';
import { optionsOf } from '../../../utils';
import { ExchangeVariance } from '../ExchangeVariance';

const OUTCOMES = optionsOf(['confirmed', 'dropped']);

function TradeIn({ children }) {
  const { hasExchange } = useFormikContext().values;
  return (
    <Section title="Exchange">
      <SwitchField name="hasExchange" label="A vehicle is traded in" />
      {hasExchange && (
        <TextField
          name="exchange.oldVehicle"
          label="Old vehicle"
          placeholder="Model, year and registration"
        />
      )}
      {hasExchange && children}
    </Section>
  );
}

export const BookedExchange = () => (
  <TradeIn>
    <MoneyField name="exchange.bookedValuation" label="Booked valuation" />
  </TradeIn>
);

export function DeliveredExchange({ booked, sale, policy }) {
  const { values, setValues } = useFormikContext();
  const confirmAt = (finalValuation) =>
    setValues({ ...values, exchange: { ...values.exchange, finalValuation, status: 'confirmed' } });
  const valuation = (
    <MoneyField name="exchange.finalValuation" label="Final valuation" onChange={confirmAt} />
  );
  if (!booked) return <TradeIn>{valuation}</TradeIn>;
  return (
    <Section title="Exchange" hint={`${booked.oldVehicle}, booked at ${rupees(booked.bookedValuation)}`}>
      <PillField name="exchange.status" label="Exchange status" options={OUTCOMES} />
      {values.exchange.status !== 'dropped' && valuation}
      <ExchangeVariance exchange={sale.exchange} thresholdPct={policy?.thresholds.exchangeVariancePct} />
    </Section>
  );
}
