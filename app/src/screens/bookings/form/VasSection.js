import { labelOf } from '#core/labels.js';
import { rupees } from '#core/money.js';
import { dues } from '#core/rules/dues.js';
import { atStage, ofKind, VAS_KINDS } from '#core/sale.js';
import { useFormikContext } from 'formik';
import { Input, MoneyInput, Pills, Section, SideBySide, Text } from '../../../components';
import { optionsOf } from '../../../utils';
import { AddLine, LineFrame, LineList } from './LineList';

const STATES = {
  booking: optionsOf(['billed', 'not_billed']),
  delivery: optionsOf(['billed', 'not_billed', 'dropped']),
};

const startOf = (kind) => ({ description: kind === 'accessory' ? '' : labelOf(kind), billed: true });

function VasFields({ title, line, input, onChange, onLeaveOut, stage }) {
  const state = (line.dropped && 'dropped') || (line.billed ? 'billed' : 'not_billed');
  const isNew = line.amount === '';
  return (
    <LineFrame title={title} onLeaveOut={onLeaveOut}>
      <Input label="Description" autoFocus={isNew && !line.description} {...input('description')} />
      <SideBySide>
        <MoneyInput grow label="Amount" autoFocus={isNew && Boolean(line.description)} {...input('amount')} />
        {state === 'billed' && (
          <Input
            grow
            label="Invoice number"
            placeholder="Optional"
            autoCapitalize="characters"
            {...input('invoiceNo')}
          />
        )}
      </SideBySide>
      <Pills
        label="Billing"
        options={STATES[stage]}
        value={state}
        onChange={(next) => onChange({ billed: next === 'billed', dropped: next === 'dropped' })}
      />
    </LineFrame>
  );
}

export function VasSection({ sale, stage }) {
  const { vasLines } = useFormikContext().values;
  const addable = VAS_KINDS.filter((kind) => kind === 'accessory' || ofKind(vasLines, kind).length === 0);
  const hasBookedLines = stage === 'delivery' && atStage(sale.vasLines, 'booking').length > 0;
  return (
    <Section
      title="Value added services"
      action={<Text variant="strong">{rupees(dues(sale, stage).vasAmount)}</Text>}
    >
      {hasBookedLines && (
        <Text variant="small" tone="muted">
          Mark what the customer did not take as dropped. A line left out counts as unbilled.
        </Text>
      )}
      <LineList list="vasLines" Fields={VasFields} titleOf={labelOf} propsOf={() => ({ stage })} />
      <AddLine list="vasLines" options={optionsOf(addable.sort())} startOf={startOf} />
    </Section>
  );
}
