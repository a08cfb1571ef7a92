import { formatDay, formatInstant } from '#core/days.js';
import { rupees } from '#core/money.js';
import { dues, livePayments } from '#core/rules/dues.js';
import { countOf } from '#core/text.js';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text } from '../../../components';
import { palette, sizes } from '../../../constants/tokens';
import { useOutlets, useWide } from '../../../hooks';

const SHORT_DAY = 'D MMM';

function stepsOf(booking, timeZone) {
  const { bookingDate, deliveryDate, gateOutAt } = booking;
  const { due, paid, balance } = dues(booking);
  const entries = livePayments(booking).length;
  const gateOut = (pattern) => formatInstant(gateOutAt, timeZone, pattern);
  return {
    Booked: { figure: rupees(dues(booking, 'booking').due), note: formatDay(bookingDate, SHORT_DAY) },
    Paid: entries > 0 && {
      figure: rupees(paid),
      note: countOf(entries, 'entry', 'entries'),
      isPartial: balance > 0,
    },
    Delivered: deliveryDate && { figure: rupees(due), note: formatDay(deliveryDate, SHORT_DAY) },
    'Gate-out': gateOutAt && { figure: gateOut('h:mm a'), note: gateOut(SHORT_DAY) },
  };
}

/** The sale from booking, through payments and delivery, to the gate. */
export function MoneyTrail({ booking }) {
  const steps = Object.entries(stepsOf(booking, useOutlets().byId(booking.outletId)?.timeZone));
  const figureSize = useWide() ? 'strong' : 'tag';
  return (
    <Row role="list" aria-label="Money trail" gap="xs" align="flex-start">
      {steps.map(([name, step], place) => (
        <View key={name} role="listitem" style={place < steps.length - 1 && styles.step}>
          <Row gap="xs">
            <Icon
              name={step ? (step.isPartial ? 'timelapse' : 'check-circle') : 'radio-button-unchecked'}
              tone={step ? (step.isPartial ? 'warning' : 'success') : 'muted'}
              size={sizes.iconSmall}
            />
            {place < steps.length - 1 && (
              <View style={[styles.link, steps[place + 1][1] && styles.reached]} />
            )}
          </Row>
          <Text variant="caption" tone="muted">
            {name}
          </Text>
          <Text variant={figureSize} tone={step ? 'text' : 'muted'}>
            {step ? step.figure : '—'}
          </Text>
          {Boolean(step) && (
            <Text variant="caption" tone="muted">
              {step.note}
            </Text>
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
  link: { flex: 1, borderTopWidth: 2, borderColor: palette.border },
  reached: { borderColor: palette.green },
});
