import { formatRupees } from '#core/money.js';
import { View } from 'react-native';
import { IconRow, Row, Stack, StatusPill, Text, Titles } from '../../components';
import { useOutlets } from '../../hooks';
import { dotted } from '../../utils';
import { daysOf } from './lists';

const STATUS_LOOKS = {
  in_force: { tone: 'success' },
  upcoming: { tone: 'info', icon: 'schedule' },
  ended: { icon: 'event-busy' },
  superseded: { icon: 'history' },
  withdrawn: { icon: 'block' },
};

/** One scheme, approver or price. Its status shows unless another `pill` is given. */
export function RowSummary({ list, row, pill }) {
  const { title, subtitle, amount, unit } = list.describe(row, useOutlets().nameOf);
  const days = daysOf(row);
  return (
    <Stack gap="sm">
      <Row gap="md" align="flex-start">
        <Titles title={title} subtitle={dotted(...subtitle)} />
        <View>
          <Text variant="strong" align="right">
            {formatRupees(amount)}
          </Text>
          <Text variant="caption" tone="muted" align="right">
            {unit}
          </Text>
        </View>
      </Row>
      <Row spread wrap>
        <IconRow icon="date-range" text={days ?? 'No time limit'} />
        {pill ?? (row.status && <StatusPill code={row.status} {...STATUS_LOOKS[row.status]} />)}
      </Row>
    </Stack>
  );
}
