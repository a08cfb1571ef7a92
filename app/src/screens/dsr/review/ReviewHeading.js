import { Row, Stack, StatusPill, Text } from '../../../components';
import { OutcomePills } from '../OutcomePills';
import { dayAndTime, dayTitle } from '../wording';

export function ReviewHeading({ dsr, timeZone }) {
  const { submittedAt, submittedByName } = dsr;
  return (
    <Stack gap="xs">
      <Row spread align="flex-start">
        <Text variant="heading">{dayTitle(dsr.reportDate)}</Text>
        <StatusPill code={dsr.status} />
      </Row>
      <Text variant="small" tone="muted">
        {dsr.outletName}
        {submittedAt && ` · ${submittedByName}, ${dayAndTime(submittedAt, timeZone)}`}
      </Text>
      {Boolean(submittedAt) && (
        <Row wrap>
          <OutcomePills dsr={dsr} />
        </Row>
      )}
    </Stack>
  );
}
