import { formatInstant } from '#core/days.js';
import { VERIFICATION_STEPS } from '#core/verification.js';
import { useNavigation } from '@react-navigation/native';
import { Button, Loading, Notice, PendingBadge, Section, Stack, StatusPill, Text } from '../../components';
import { useCan, useTimeZone } from '../../hooks';
import { TaggedPhotos } from './TaggedPhotos';
import { useVerification } from './useVerification';

function standing({ status, photos, submittedAt, unsent }, booking, timeZone) {
  if (submittedAt) return `Submitted on ${formatInstant(submittedAt, timeZone)}.`;
  if (status === 'submitted')
    return unsent.length > 0 ? 'Saved on this device, and waiting to be sent.' : 'Submitted.';
  if (booking.verified) return 'Submitted. Connect to see its photos.';
  if (booking.status === 'cancelled') return 'A cancelled booking needs no verification.';
  if (status) return `${photos.length} of ${VERIFICATION_STEPS.length} photos taken.`;
  return 'Seven photos of the car are required: front, rear, left, right, odometer, VIN plate and chassis stamp.';
}

/** `booking` needs only `id`, `bookingNo`, `outletId` and `status`, so it may itself be waiting in the outbox. */
export function VerificationTab({ booking }) {
  const navigation = useNavigation();
  const verification = useVerification(booking);
  const timeZone = useTimeZone(booking.outletId);
  const { loading, photos, unsent } = verification;
  const status = booking.verified ? 'submitted' : verification.status;
  const canVerify = useCan('record') && status !== 'submitted' && booking.status !== 'cancelled';
  const stuck = unsent.find(({ error }) => error);
  if (loading) return <Loading />;

  const pill = unsent.length > 0 ? <PendingBadge item={unsent[0]} /> : status && <StatusPill code={status} />;
  return (
    <Stack gap="ms">
      <Section title="Verification" action={pill}>
        <Text variant="small" tone="charcoal">
          {standing(verification, booking, timeZone)}
        </Text>
        {stuck && (
          <Notice
            tone="danger"
            title={`${stuck.label} was not sent`}
            message={stuck.error.message}
            action={{ label: 'Open the Outbox', onPress: () => navigation.navigate('Outbox') }}
          />
        )}
        {canVerify && (
          <Button
            icon="photo-camera"
            label={status ? 'Resume verification' : 'Start verification'}
            onPress={() => navigation.navigate('VerificationWizard', { id: booking.id })}
          />
        )}
      </Section>
      <TaggedPhotos photos={photos} booking={booking} />
    </Stack>
  );
}
