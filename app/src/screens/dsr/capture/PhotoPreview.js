import { Button, Notice, ProgressBar, Row, Stack, TakenPhoto, Text } from '../../../components';
import { photoProblems } from '../wording';
import { usePhotoWarnings } from './usePhotoWarnings';

function Sending({ progress }) {
  const label = progress < 1 ? `Uploading the photo… ${Math.round(progress * 100)}%` : 'Reading the sheet…';
  return (
    <Stack gap="sm">
      <Text variant="label" aria-live="polite">
        {label}
      </Text>
      <ProgressBar label="Upload" fraction={progress} />
    </Stack>
  );
}

/** The photo just taken, to use or take again. A warning never stops it being used. */
export function PhotoPreview({ photo, progress, error, onRetake, onUse }) {
  const [problem] = photoProblems(usePhotoWarnings(photo));
  const sending = progress !== undefined;
  const footer = (
    <>
      {error && <Notice tone="danger" message={error.message} />}
      {problem && !sending && (
        <Notice role="alert" tone="warning" title={problem.title} message={problem.advice} />
      )}
      {sending && <Sending progress={progress} />}
      <Row gap="ms">
        <Button
          grow
          variant={problem ? 'primary' : 'secondary'}
          icon="replay"
          label="Retake"
          disabled={sending}
          onPress={onRetake}
        />
        <Button
          grow
          variant={problem ? 'secondary' : 'primary'}
          icon="check"
          label="Use photo"
          busy={sending}
          onPress={onUse}
        />
      </Row>
    </>
  );
  return <TakenPhoto file={photo} label="The photo you took" footer={footer} />;
}
