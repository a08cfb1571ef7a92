import { isConfident, wasRead } from '#core/dsr.js';
import { labelOf } from '#core/labels.js';
import { useFormikContext } from 'formik';
import { Pressable, StyleSheet, View } from 'react-native';
import {
  Card,
  FieldError,
  Icon,
  IconRow,
  MoneyInput,
  NumberInput,
  Row,
  Text,
  useFormField,
} from '../../../components';
import { dimmed, sizes, space, tones } from '../../../constants/tokens';
import { FieldCrop } from '../sheet/FieldCrop';
import { figure } from '../wording';

function standing({ reading, field, value, confirmed }) {
  if (!wasRead(reading, field)) {
    return value === ''
      ? { text: 'Type it in', tone: 'warning', icon: 'keyboard' }
      : { text: 'Typed', tone: 'info', icon: 'keyboard' };
  }
  if (value !== reading[field])
    return { text: `Read as ${figure(field, reading[field])}`, tone: 'info', icon: 'edit' };
  if (isConfident(reading, field)) return { text: 'Read clearly', tone: 'success', icon: 'check-circle' };
  return confirmed
    ? { text: 'Confirmed', tone: 'success', icon: 'check-circle' }
    : { text: 'Please check', tone: 'warning', icon: 'warning-amber' };
}

function ConfirmBox({ field, value, onChange }) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={value}
      aria-label={`${labelOf(field)} matches the sheet`}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.confirm, pressed && dimmed]}
    >
      <Icon
        name={value ? 'check-box' : 'check-box-outline-blank'}
        size={sizes.iconLarge}
        tone={value ? 'success' : 'warning'}
      />
      <Text variant="label">This matches the sheet</Text>
    </Pressable>
  );
}

/** One value beside the crop that it was read from. It stays yellow until a doubtful reading is confirmed. */
export function ValueCheck({ dsr, field, onShow, children }) {
  const { reading } = dsr;
  const { values, setValues } = useFormikContext();
  const entry = useFormField(`extracted.${field}`);
  const confirmation = useFormField(`confirmed.${field}`);
  const doubtful = !isConfident(reading, field);
  const Figure = field === 'cashTally' ? MoneyInput : NumberInput;

  // Whoever types a value has looked at the sheet.
  const type = (typed) =>
    setValues({
      ...values,
      extracted: { ...values.extracted, [field]: typed },
      confirmed: { ...values.confirmed, [field]: doubtful && typed !== '' },
    });

  return (
    <Card style={[styles.check, doubtful && !confirmation.value && styles.yellow]}>
      <Row spread>
        <Text variant="label">{labelOf(field)}</Text>
        <IconRow {...standing({ reading, field, value: entry.value, confirmed: confirmation.value })} />
      </Row>
      <Row align="flex-start">
        <FieldCrop dsr={dsr} field={field} height={sizes.input} onPress={onShow} />
        <Figure {...entry} grow hideLabel selectTextOnFocus label={labelOf(field)} onChange={type} />
      </Row>
      {doubtful && wasRead(reading, field) && <ConfirmBox field={field} {...confirmation} />}
      <FieldError error={confirmation.error} />
      {children && <View style={styles.beneath}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  check: {
    gap: space.xs,
    paddingHorizontal: space.ms,
    paddingVertical: space.sm,
  },
  yellow: { borderColor: tones.warning.solid, backgroundColor: tones.warning.tint },
  confirm: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: -space.xs,
  },
  beneath: { marginTop: space.xs },
});
