import { labelOf } from '#core/labels.js';
import { rupees, toRupees } from '#core/money.js';
import { atStage, ofKind, total } from '#core/sale.js';
import { useFormikContext } from 'formik';
import { StyleSheet, View } from 'react-native';
import { IconRow, MoneyInput, Pill, Row, Section, Stack, Text } from '../../../components';
import { sizes } from '../../../constants/tokens';
import { useLargeText } from '../../../hooks';
import { AddLine, LineList } from './LineList';

const ANOTHER = [{ value: 'other', label: 'Another charge' }];

const PriceFields = ({ title, input, hint }) => (
  <View style={useLargeText() ? styles.whole : styles.half}>
    <MoneyInput label={title} hint={hint} {...input('amount')} />
  </View>
);

/** Offered, never filled in: a price that nobody read off the paper would hide a shortfall. */
function ListPrice({ listAmount, shortfallAmount, status }) {
  const { values, setFieldValue } = useFormikContext();
  if (listAmount === null) return null;
  const listed = `list price ${rupees(listAmount)}`;
  const fill = () => setFieldValue('priceLines.0.amount', toRupees(listAmount));
  const verdict =
    status === 'breach'
      ? { icon: 'error-outline', tone: 'danger', text: `${rupees(shortfallAmount)} below the ${listed}` }
      : { icon: 'check-circle', tone: 'success', text: `Meets the ${listed}` };
  return (
    <Row style={styles.steady}>
      {values.priceLines[0].amount === '' ? (
        <Pill role="button" icon="sell" label={`Use ${listed}`} onPress={fill} />
      ) : (
        <Stack grow>
          <IconRow {...verdict} />
        </Stack>
      )}
    </Row>
  );
}

export function PriceSection({ sale, stage, audit }) {
  function propsOf({ kind }, place) {
    const booked = stage === 'delivery' && ofKind(atStage(sale.priceLines, 'booking'), kind)[place];
    return { hint: booked ? `Booked ${rupees(booked.amount)}` : undefined };
  }
  return (
    <Section title="Price" action={<Text variant="strong">{rupees(total(sale.priceLines, stage))}</Text>}>
      {audit && <ListPrice {...audit.listPrice} />}
      <Row wrap gap="ms" align="flex-start">
        <LineList list="priceLines" Fields={PriceFields} titleOf={labelOf} propsOf={propsOf} />
      </Row>
      <AddLine list="priceLines" options={ANOTHER} />
    </Section>
  );
}

const styles = StyleSheet.create({
  half: { flexBasis: '40%', flexGrow: 1 },
  whole: { width: '100%' },
  steady: { minHeight: sizes.touch },
});
