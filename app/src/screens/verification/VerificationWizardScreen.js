import { nextStep } from '#core/verification.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Blank, Loaded, Loading } from '../../components';
import { useBooking } from '../bookings/useBooking';
import { LocationGate } from './LocationGate';
import { PhotoStep } from './PhotoStep';
import { useVerification } from './useVerification';
import { VerificationSummary } from './VerificationSummary';

function Wizard({ booking }) {
  const navigation = useNavigation();
  const verification = useVerification(booking);
  const [retaking, setRetaking] = useState(null);
  const step = retaking ?? nextStep(verification.photos);
  const back = { label: 'Go back', onPress: navigation.goBack };

  if (verification.loading) return <Loading />;
  if (booking.status === 'cancelled')
    return <Blank icon="block" title="This booking is cancelled" action={back} />;
  if (booking.verified || verification.status === 'submitted') {
    return <Blank icon="verified" title="This car has been verified" action={back} />;
  }
  if (!step)
    return <VerificationSummary booking={booking} verification={verification} onRetake={setRetaking} />;
  return (
    <LocationGate>
      <PhotoStep
        key={step}
        step={step}
        onCancel={retaking && (() => setRetaking(null))}
        onPhoto={(photo) => verification.addPhoto(photo).then(() => setRetaking(null))}
      />
    </LocationGate>
  );
}

export function VerificationWizardScreen({ route }) {
  return <Loaded query={useBooking(route.params.id)}>{(booking) => <Wizard booking={booking} />}</Loaded>;
}
