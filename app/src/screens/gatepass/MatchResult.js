import { formatInstant } from '#core/days.js';
import { labelOf } from '#core/labels.js';
import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Card,
  Icon,
  KeyValue,
  Notice,
  PendingBadge,
  Row,
  Section,
  StatusPill,
  Text,
} from '../../components';
import { statusLooks } from '../../constants/statuses';
import { space } from '../../constants/tokens';
import { useOutlets, useTimeZone } from '../../hooks';
import { ObservationCard } from '../observations/ObservationCard';
import { DownloadPdf } from './DownloadPdf';

const MEANINGS = {
  matched: ({ bookingNo }) => `Booking ${bookingNo} is gated out.`,
  unmatched: () =>
    'No booking at this outlet has this VIN or chassis number. It is matched as soon as one is saved on a booking.',
  conflict: () =>
    'This gate pass clashes with another record, so no booking was changed. A priority observation was raised.',
  to_confirm: () => 'The outlet has not confirmed these values yet.',
};

function Outcome({ pass, children }) {
  const code = pass.matchStatus ?? 'to_confirm';
  const { tone, icon } = statusLooks[pass.matchStatus ?? 'draft'];
  return (
    <Card edge={tone}>
      <Row spread>
        <Row>
          <Icon name={icon} tone={tone} size={space.xl} />
          <Text variant="display" tone={tone}>
            {labelOf(code)}
          </Text>
        </Row>
        {pass.manual && <StatusPill code="manual" />}
      </Row>
      <Text>{MEANINGS[code](pass)}</Text>
      {children}
    </Card>
  );
}

function Details({ title, values, outletId, children, ...rest }) {
  const timeZone = useTimeZone(outletId);
  return (
    <Section title={title} {...rest}>
      <KeyValue label="VIN" value={values.vin} />
      <KeyValue label="Chassis" value={values.chassisNo} />
      <KeyValue label="Gate-out" value={values.gateOutAt && formatInstant(values.gateOutAt, timeZone)} />
      <KeyValue label="Customer" value={values.customerName} />
      {children}
    </Section>
  );
}

/** `unsent` is its confirmation, while that waits in the outbox. */
export function MatchResult({ pass, unsent, onCorrect }) {
  const { navigate } = useNavigation();
  const outlets = useOutlets();
  const { outletId, bookingId, reading } = pass;
  const somethingWasRead = reading.vin ?? reading.chassisNo ?? reading.gateOutAt ?? reading.customerName;
  return (
    <>
      {unsent ? (
        <Section title="Not matched yet" edge="warning" action={<PendingBadge item={unsent} />}>
          <Text>{unsent.error?.message ?? 'Saved on this device. Matching waits for the connection.'}</Text>
          {unsent.error && (
            <Button variant="outline" label="Open the Outbox" onPress={() => navigate('Outbox')} />
          )}
        </Section>
      ) : (
        <Outcome pass={pass}>
          {bookingId && (
            <Button
              variant="outline"
              label="Open booking"
              onPress={() => navigate('BookingDetail', { id: bookingId })}
            />
          )}
          {onCorrect && (
            <Button
              variant="outline"
              icon="edit"
              label={pass.matchStatus ? 'Correct or match again' : 'Check the values'}
              onPress={onCorrect}
            />
          )}
        </Outcome>
      )}
      {pass.verificationMissing && (
        <Notice
          tone="warning"
          title="Verification missing"
          message="This car's physical verification has not been submitted."
          action={{
            label: 'Open verification',
            onPress: () => navigate('BookingDetail', { id: bookingId, tab: 'Verification' }),
          }}
        />
      )}
      {pass.observations.map((observation) => (
        <ObservationCard key={observation.id} observation={observation} />
      ))}
      <Details
        title="Gate-out details"
        values={unsent?.body ?? pass}
        outletId={outletId}
        action={<DownloadPdf pass={pass} />}
      >
        <KeyValue label="Outlet" value={outlets.nameOf(outletId)} />
      </Details>
      {pass.manual && somethingWasRead && (
        <Details title="As read from the PDF" values={reading} outletId={outletId} />
      )}
    </>
  );
}
