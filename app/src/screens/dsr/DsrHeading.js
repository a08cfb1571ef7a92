import { Row, Stack, StatusPill, Text } from '../../components';
import { dayTitle } from './wording';

export function DsrHeading({ dsr, note, children }) {
  return (
    <Stack gap="xs">
      <Row spread align="flex-start">
        <Text variant="heading">{dayTitle(dsr.reportDate)}</Text>
        <StatusPill code={dsr.status} />
      </Row>
      <Text variant="small" tone="muted">
        {[dsr.outletName, note].filter(Boolean).join(' · ')}
      </Text>
      {children}
    </Stack>
  );
}
