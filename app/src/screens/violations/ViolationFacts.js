import { labelOf } from '#core/labels.js';
import { nextStatuses } from '#core/violations.js';
import { useNavigation } from '@react-navigation/native';
import { Card, Divider, IconRow, LinkRow, Row, Stack, StatusPill, Text } from '../../components';

/** `children` are the moves that this user may make, if any. */
export function ViolationFacts({ violation, children }) {
  const navigation = useNavigation();
  const { type, status, description, outletIds, outletNames, raisedFromId, bookingId, observationId } =
    violation;
  const raisedFrom = outletNames[outletIds.indexOf(raisedFromId)];
  const waitsForOthers = nextStatuses(status).length > 0 && !children;
  return (
    <Card>
      <Row spread align="flex-start">
        <Text variant="heading">{labelOf(type)}</Text>
        <StatusPill code={status} />
      </Row>
      <Text selectable>{description}</Text>
      <Stack gap="xs">
        <IconRow icon="storefront" text={outletNames.join(', ')} />
        <IconRow icon="person-outline" text={`Raised by ${violation.raisedByName}, ${raisedFrom}`} />
        {violation.bookingElsewhere && (
          <IconRow icon="directions-car" text="Its booking is at another outlet" />
        )}
        {waitsForOthers && (
          <IconRow icon="hourglass-empty" text={`A Team Leader of ${raisedFrom} decides this`} />
        )}
      </Stack>
      {bookingId && <Divider />}
      {bookingId && (
        <LinkRow
          icon="directions-car"
          title={`Booking ${violation.bookingNo}`}
          subtitle={violation.customerName}
          onPress={() => navigation.push('BookingDetail', { id: bookingId })}
        />
      )}
      {observationId && (
        <LinkRow
          icon="flag"
          title="Observation"
          subtitle="This violation was made from it"
          onPress={() => navigation.push('ObservationDetail', { id: observationId })}
        />
      )}
      {children}
    </Card>
  );
}
