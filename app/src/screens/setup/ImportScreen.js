import { limits, megabytes } from '#core/limits.js';
import { countOf } from '#core/text.js';
import { Button, IconRow, Row, Screen, Section } from '../../components';
import { useDownload } from '../../hooks';
import { ImportPreview, ImportProblems } from './ImportOutcome';
import { useImport } from './useImport';

const LIMITS = `CSV or XLSX, up to ${limits.importRows.toLocaleString('en-IN')} rows and ${megabytes(limits.importBytes)}.`;

function TemplateButton({ list, format }) {
  const [download, busy] = useDownload();
  const request = {
    url: `/${list.name}/template`,
    params: { format },
    name: `${list.name}-template.${format}`,
  };
  return (
    <Button
      compact
      variant="outline"
      icon="download"
      label={format.toUpperCase()}
      aria-label={`${format.toUpperCase()} template`}
      busy={busy}
      onPress={() => download(request)}
    />
  );
}

export function ImportScreen({ list }) {
  const { file, preview, error, reading, saving, choose, save } = useImport(list);
  const count = preview?.items.length;

  const footer = (
    <Row gap="ms">
      <Button
        grow
        variant={count ? 'secondary' : 'primary'}
        label={file ? 'Choose again' : 'Choose a file'}
        busy={reading}
        disabled={saving}
        onPress={choose}
      />
      {count > 0 && <Button grow label={`Import ${countOf(count, 'row')}`} busy={saving} onPress={save} />}
    </Row>
  );
  return (
    <Screen width="list" footer={footer}>
      {error && <ImportProblems file={file} error={error} />}
      {preview ? (
        <ImportPreview list={list} file={file} preview={preview} />
      ) : (
        <>
          <Section title="Your file">
            <IconRow icon="table-chart" text={LIMITS} />
            <IconRow icon="view-column" text={list.columns} />
            <IconRow icon="event" text="Dates are day first, such as 25-11-2026. Amounts are in rupees." />
            <IconRow icon="visibility" text="You see a preview before anything is saved." />
          </Section>
          <Section title="Template" hint="An empty sheet with the right headings.">
            <Row wrap>
              <TemplateButton list={list} format="xlsx" />
              <TemplateButton list={list} format="csv" />
            </Row>
          </Section>
        </>
      )}
    </Screen>
  );
}
