import { formatDay, formatInstant } from '#core/days.js';
import { rupees } from '#core/money.js';
import { dues, livePayments } from '#core/rules/dues.js';
import { countOf } from '#core/text.js';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Row, Text } from '../../../components';
import { palette, sizes, space } from '../../../constants/tokens';
import { useTimeZone, useWide } from '../../../hooks';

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
      mark: balance > 0 ? 'partial' : 'done',
    },
    Delivered: deliveryDate && { figure: rupees(due), note: formatDay(deliveryDate, SHORT_DAY) },
    'Gate-out': gateOutAt && { figure: gateOut('h:mm a'), note: gateOut(SHORT_DAY) },
  };
}

const MARKS = {
  done: { name: 'check-circle', tone: 'success' },
  partial: { name: 'timelapse', tone: 'warning' },
  ahead: { name: 'radio-button-unchecked' },
};

function Step({ name, step, next }) {
  const { figure = '—', note = 'Not yet', mark = step ? 'done' : 'ahead' } = step || {};
  return (
    <View role="listitem" style={next && styles.step}>
      <Row gap="xs" style={styles.track}>
        <Icon size={sizes.iconSmall} {...MARKS[mark]} />
        {next && <View style={[styles.link, next.step && styles.reached]} />}
      </Row>
      <Text variant="caption" tone="muted">
        {name}
      </Text>
      <Text variant={useWide() ? 'strong' : 'tag'} tone={step ? 'text' : 'muted'}>
        {figure}
      </Text>
      <Text variant="caption" tone="muted">
        {note}
      </Text>
    </View>
  );
}

/** The sale from booking, through payments and delivery, to the gate. */
export function MoneyTrail({ booking }) {
  const timeZone = useTimeZone(booking.outletId);
  const steps = Object.entries(stepsOf(booking, timeZone)).map(([name, step]) => ({ name, step }));
  const { tradeInAmount } = dues(booking);
  return (
    <Card>
      <Row wrap role="list" aria-label="Money trail" gap="xs" align="flex-start" style={styles.steps}>
        {steps.map((each, place) => (
          <Step key={each.name} {...each} next={steps[place + 1]} />
        ))}
      </Row>
      {tradeInAmount > 0 && (
        <Text variant="caption" tone="muted">
          Delivered is after a {rupees(tradeInAmount)} trade-in.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { rowGap: space.md },
  step: { flexGrow: 1 },
  track: { marginBottom: space.xs },
  link: { flex: 1, borderTopWidth: 2, borderColor: palette.border },
  reached: { borderColor: palette.green },
});
