import { Button } from '../../components';
import { useDownload } from '../../hooks';

export function DownloadPdf({ pass: { id, vin, fileKey } }) {
  const [download, busy] = useDownload();
  const save = () => download({ url: `/media/${fileKey}`, name: `gate-pass-${vin ?? id}.pdf` });
  return (
    <Button
      compact
      variant="text"
      icon="download"
      label="PDF"
      aria-label="Download PDF"
      busy={busy}
      onPress={save}
    />
  );
}
