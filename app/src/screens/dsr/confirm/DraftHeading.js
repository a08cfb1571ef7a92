import { Row, Stack, Text } from '../../../components';
import { useChangeDsrDateMutation } from '../api';
import { ChangeDay } from '../ChangeDay';
import { dayTitle } from '../wording';

export function DraftHeading({ dsr, disabled }) {
  const [changeDate] = useChangeDsrDateMutation();
  const refile = ({ reportDate }) => changeDate({ id: dsr.id, reportDate }).unwrap();
  return (
    <Row>
      <Stack gap="xs" grow>
        <Text variant="heading">{dayTitle(dsr.reportDate)}</Text>
        <Text variant="small" tone="muted">
          {dsr.outletName} · Draft
        </Text>
      </Stack>
      <ChangeDay fixedOutlet day={dsr} disabled={disabled} onChange={refile} />
    </Row>
  );
}
