import { labelOf } from '#core/labels.js';
import { rupees } from '#core/money.js';
import { approversOn } from '#core/rules/setUp.js';
import { DISCOUNT_KINDS, total } from '#core/sale.js';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceInput, Input, MoneyInput, Notice, Section, SideBySide, Text } from '../../../components';
import { dotted, optionsOf } from '../../../utils';
import { lineCheck } from './lineCheck';
import { AddLine, LineFrame, LineList } from './LineList';

const USUALLY_PROVED = ['corporate', 'loyalty'];

const titleOf = (kind) => `${labelOf(kind)} discount`;

function DiscountFields({ title, line, input, onLeaveOut, approvers, needsProof, allowance, ...verdict }) {
  const takesProof = needsProof || typeof line.proofRef === 'string' || USUALLY_PROVED.includes(line.kind);
  return (
    <LineFrame title={title} onLeaveOut={onLeaveOut}>
      <SideBySide>
        <MoneyInput grow label="Amount" autoFocus={line.amount === ''} {...input('amount')} />
        <View style={styles.approver}>
          <ChoiceInput allowTyped label="Approved by" options={approvers} {...input('approvedBy')} />
        </View>
      </SideBySide>
      {takesProof && (
        <Input
          label="Proof reference"
          optional={!needsProof}
          autoCapitalize="characters"
          {...input('proofRef')}
        />
      )}
      {allowance && <Notice title={allowance} {...verdict} />}
    </LineFrame>
  );
}

function approverOptions(policy, outletId, day) {
  const optionOf = ({ name, title, limit }) => ({
    value: name,
    label: name,
    hint: dotted(title, `up to ${rupees(limit)} a car`),
  });
  return [
    ...(policy ? approversOn(policy, outletId, day).map(optionOf) : []),
    { value: '', label: 'Nobody' },
  ];
}

export function DiscountSection({ sale, stage, policy, audit, findings }) {
  const { outletId } = sale;
  const day = stage === 'booking' ? sale.bookingDate : sale.deliveryDate;
  const approvers = useMemo(() => approverOptions(policy, outletId, day), [policy, outletId, day]);
  const propsOf = (line) => ({ approvers, ...(audit && lineCheck(line, { audit, findings })) });

  return (
    <Section
      title="Discounts"
      action={<Text variant="strong">{rupees(total(sale.discountLines, stage))}</Text>}
    >
      <LineList list="discountLines" Fields={DiscountFields} titleOf={titleOf} propsOf={propsOf} />
      <AddLine list="discountLines" options={optionsOf(DISCOUNT_KINDS)} />
    </Section>
  );
}

const styles = StyleSheet.create({ approver: { flex: 1.4 } });
