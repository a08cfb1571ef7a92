import { labelOf } from '#core/labels.js';
import { rupees, toRupees } from '#core/money.js';
import { atStage, ofKind, total } from '#core/sale.js';
import { useFormikContext } from 'formik';
import { StyleSheet, View } from 'react-native';
import { IconRow, MoneyInput, Pill, Row, Section, Text } from '../../../components';
import { AddLine, LineList } from './LineList';

const ANOTHER = [{ value: 'other', label: 'Another charge' }];

const PriceFields = ({ title, input, hint }) => (
  <View style={styles.half}>
    <MoneyInput label={title} hint={hint} {...input('amount')} />
  </View>
);

/** Offered, never filled in: a price that nobody read off the paper would hide a shortfall. */
function ListPrice({ listAmount, shortfallAmount, status }) {
  const { values, setFieldValue } = useFormikContext();
  if (listAmount === null) return null;
  const listed = `list price ${rupees(listAmount)}`;
  if (values.priceLines[0].amount === '') {
    const fill = () => setFieldValue('priceLines.0.amount', toRupees(listAmount));
    return (
      <Row>
        <Pill role="button" icon="sell" label={`Use ${listed}`} onPress={fill} />
      </Row>
    );
  }
  return status === 'breach' ? (
    <IconRow icon="error-outline" tone="danger" text={`${rupees(shortfallAmount)} below the ${listed}`} />
  ) : (
    <IconRow icon="check-circle" tone="success" text={`In line with the ${listed}`} />
  );
}

export function PriceSection({ sale, stage, audit }) {
  function propsOf({ kind }, place) {
    const booked = stage === 'delivery' && ofKind(atStage(sale.priceLines, 'booking'), kind)[place];
    return { hint: booked ? `Booked ${rupees(booked.amount)}` : undefined };
  }
  return (
    <Section title="Price" action={<Text variant="strong">{rupees(total(sale.priceLines, stage))}</Text>}>
      <Row wrap gap="ms" align="flex-start">
        <LineList list="priceLines" Fields={PriceFields} titleOf={labelOf} propsOf={propsOf} />
      </Row>
      {audit && <ListPrice {...audit.listPrice} />}
      <AddLine list="priceLines" options={ANOTHER} />
    </Section>
  );
}

const styles = StyleSheet.create({ half: { flexBasis: '40%', flexGrow: 1 } });
