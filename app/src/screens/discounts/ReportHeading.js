import { useState } from 'react';
import { Button, LinkRow, Row, Sheet, Stack, Text } from '../../components';
import { useDownload } from '../../hooks';
import { REPORT_PATH } from './api';
import { formatPeriod } from './periods';

const FORMATS = [
  {
    format: 'xlsx',
    icon: 'table-chart',
    title: 'Excel (XLSX)',
    subtitle: 'The summaries, and every discount line',
  },
  { format: 'csv', icon: 'notes', title: 'CSV', subtitle: 'Every discount line' },
];

/** Says what is shown, and exports just that. */
export function ReportHeading({ title, filters }) {
  const [choosing, setChoosing] = useState(false);
  const [download, busy] = useDownload();

  function exportAs(format) {
    setChoosing(false);
    const name = `discounts-${filters.from}-to-${filters.to}.${format}`;
    download({ url: `${REPORT_PATH}/export`, params: { ...filters, format }, name });
  }
  return (
    <Row spread gap="md">
      <Stack gap="xs" grow>
        <Text variant="heading">{title}</Text>
        <Text variant="small" tone="muted">
          {formatPeriod(filters)}
        </Text>
      </Stack>
      <Button compact icon="download" label="Export" busy={busy} onPress={() => setChoosing(true)} />
      <Sheet visible={choosing} title="Export" onClose={() => setChoosing(false)}>
        {FORMATS.map(({ format, ...look }) => (
          <LinkRow key={format} {...look} onPress={() => exportAs(format)} />
        ))}
      </Sheet>
    </Row>
  );
}
