import { DSR_FIELDS } from '#core/dsr.js';
import { labelOf } from '#core/labels.js';
import { useNavigation } from '@react-navigation/native';
import { LinkRow, Row, Section, Stack, Text, Thumbnail } from '../../../components';
import { dotted } from '../../../utils';
import { dayAndTime, figure } from '../wording';

/** The day's other DSRs, and the photos that this one had before it was retaken. */
export function DsrVersions({ dsr: { otherVersions, earlierReadings }, timeZone }) {
  const navigation = useNavigation();
  const when = (instant) => dayAndTime(instant, timeZone);
  return (
    <>
      {otherVersions.length > 0 && (
        <Section title="Other versions of this day">
          {otherVersions.map(({ id, status, submittedAt, rejectReason }) => (
            <LinkRow
              key={id}
              icon="history"
              title={labelOf(status)}
              subtitle={[submittedAt && `Submitted ${when(submittedAt)}`, rejectReason]
                .filter(Boolean)
                .join('\n')}
              onPress={() => navigation.navigate('DsrDetail', { id })}
            />
          ))}
        </Section>
      )}
      {earlierReadings.length > 0 && (
        <Section title="Earlier readings" hint="Replaced before this DSR was submitted.">
          {earlierReadings.map(({ id, imageKey, createdAt, reading }) => (
            <Row key={id} gap="ms">
              <Thumbnail imageKey={imageKey} label={`Photo of ${when(createdAt)}`} />
              <Stack gap="xs" grow>
                <Text variant="label">{when(createdAt)}</Text>
                <Text variant="small" tone="muted">
                  {dotted(...DSR_FIELDS.map((field) => `${labelOf(field)} ${figure(field, reading[field])}`))}
                </Text>
              </Stack>
            </Row>
          ))}
        </Section>
      )}
    </>
  );
}
