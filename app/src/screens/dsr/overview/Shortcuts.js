import { Button, Row } from '../../../components';
import { useChosenOutlet, useDownload, useWide } from '../../../hooks';
import { useDsrGridQuery } from '../api';

/** The way to the grid, with the week's missing DSRs counted, and to the printable standard sheet. */
export function Shortcuts({ outletId, onGrid }) {
  const wide = useWide();
  const [download, busy] = useDownload();
  const { defaultOutletId } = useChosenOutlet();
  const { currentData: week } = useDsrGridQuery({ outletId });
  const missing = week?.items.reduce((sum, outlet) => sum + outlet.missing, 0);
  const params = { outletId: outletId ?? defaultOutletId };
  const print = () => download({ url: '/dsrs/standard-sheet', params, name: 'daily-sales-report.pdf' });
  const look = { compact: true, variant: 'outline', grow: !wide };

  return (
    <Row wrap>
      <Button
        {...look}
        icon="calendar-month"
        label={missing ? `By day · ${missing} missing` : 'By day'}
        onPress={onGrid}
      />
      <Button {...look} icon="print" label="Blank sheet" busy={busy} onPress={print} />
    </Row>
  );
}
