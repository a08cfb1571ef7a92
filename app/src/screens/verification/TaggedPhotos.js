import { formatInstant } from '#core/days.js';
import { labelOf } from '#core/labels.js';
import { complianceLabel } from '#core/verification.js';
import { Card, Grid, IconButton, IconRow, PendingBadge, Row, Stack, Text, Thumbnail } from '../../components';
import { useTimeZone } from '../../hooks';
import { placeText } from './wording';

function TaggedPhoto({ photo, booking, onRetake }) {
  const { step, imageKey, item, takenAt, label = complianceLabel(step, booking.bookingNo) } = photo;
  const timeZone = useTimeZone(booking.outletId);
  return (
    <Card>
      <Row gap="ms">
        <Thumbnail imageKey={imageKey} file={item?.files[0]} label={`${labelOf(step)} photo`} />
        <Stack gap="xs" grow>
          <Text variant="strong">{labelOf(step)}</Text>
          <Text variant="caption" tone="muted">
            {formatInstant(takenAt, timeZone)}
          </Text>
          {item && <PendingBadge item={item} />}
        </Stack>
        {onRetake && (
          <IconButton icon="replay" label={`Retake ${labelOf(step)}`} onPress={() => onRetake(step)} />
        )}
      </Row>
      <Stack gap="xs">
        <IconRow icon="place" text={placeText(photo)} />
        <IconRow icon="verified" text={label} />
      </Stack>
    </Card>
  );
}

/** Each photo with its time, coordinates and compliance label. */
export function TaggedPhotos({ photos, ...rest }) {
  return (
    <Grid columns={1} wideColumns={2}>
      {photos.map((photo) => (
        <TaggedPhoto key={photo.step} photo={photo} {...rest} />
      ))}
    </Grid>
  );
}
