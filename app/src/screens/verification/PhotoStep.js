import { labelOf } from '#core/labels.js';
import { VERIFICATION_STEPS } from '#core/verification.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, LiveCamera, ProgressBar, Row, Stack, Text } from '../../components';
import { palette, space } from '../../constants/tokens';
import { PhotoCheck } from './PhotoCheck';
import { prompts } from './wording';

const LONGEST_SIDE = 1600;

/** One step: its prompt over the live camera, then over the photo taken. */
export function PhotoStep({ step, onPhoto, onCancel }) {
  const [shot, setShot] = useState(null);
  const clear = () => setShot(null);
  const number = VERIFICATION_STEPS.indexOf(step) + 1;
  const position = `Step ${number} of ${VERIFICATION_STEPS.length}`;
  return (
    <>
      <Stack gap="sm" style={styles.prompt}>
        <Row spread>
          <Text variant="heading">{labelOf(step)}</Text>
          <Text variant="overline" tone="muted">
            {position}
          </Text>
        </Row>
        <ProgressBar label={position} fraction={number / VERIFICATION_STEPS.length} />
        <Text variant="small" tone="charcoal">
          {prompts[step]}
        </Text>
      </Stack>
      {shot ? (
        <PhotoCheck shot={shot} onUse={(photo) => onPhoto(photo).then(clear)} onRetake={clear} />
      ) : (
        <LiveCamera
          maxSide={LONGEST_SIDE}
          left={
            onCancel && (
              <IconButton tone="onDark" icon="close" label="Keep the earlier photo" onPress={onCancel} />
            )
          }
          onPhoto={(file) => setShot({ step, file, takenAt: new Date().toISOString() })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: space.md, paddingVertical: space.ms, backgroundColor: palette.card },
});
