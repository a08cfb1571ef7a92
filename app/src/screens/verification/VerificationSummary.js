import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, Notice, Screen, Stack, Text } from '../../components';
import { showSaved } from '../../utils';
import { TaggedPhotos } from './TaggedPhotos';

export function VerificationSummary({ booking, verification: { photos, handIn }, onRetake }) {
  const navigation = useNavigation();
  const [{ busy, failure }, setAttempt] = useState({});

  async function submit() {
    setAttempt({ busy: true });
    try {
      const { sent } = await handIn();
      showSaved(sent, 'Verification submitted');
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      setAttempt({ failure: error });
    }
  }

  const footer = (
    <>
      {failure && <Notice tone="danger" message={failure.message} />}
      <Button label="Submit verification" busy={busy} onPress={submit} />
    </>
  );
  return (
    <Screen width="list" footer={footer}>
      <Stack gap="xs">
        <Text variant="title">Check the seven photos</Text>
        <Text variant="small" tone="muted">
          {booking.customerName} · {booking.bookingNo}. They cannot be changed once submitted.
        </Text>
      </Stack>
      <TaggedPhotos photos={photos} booking={booking} onRetake={onRetake} />
    </Screen>
  );
}
