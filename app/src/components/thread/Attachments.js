import { StyleSheet } from 'react-native';
import { Button, IconButton, IconRow, Row, Thumbnail } from '..';
import { palette, radius, sizes, space } from '../../constants/tokens';
import { useDownload } from '../../hooks';

const isPdf = (type) => !type.startsWith('image/');

function PdfButton({ fileKey, label }) {
  const [download, busy] = useDownload();
  const open = () => download({ url: `/media/${fileKey}`, name: `attachment-${fileKey.slice(0, 8)}.pdf` });
  return <Button compact variant="outline" icon="picture-as-pdf" label={label} busy={busy} onPress={open} />;
}

function LocalFile({ file, number, size }) {
  return isPdf(file.type) ? (
    <IconRow icon="picture-as-pdf" text={file.name} lines={1} />
  ) : (
    <Thumbnail file={file} label={`photo ${number}`} size={size} />
  );
}

export function DraftAttachment({ file, number, onRemove }) {
  return (
    <Row gap="xs" style={[styles.chip, isPdf(file.type) && styles.named]}>
      <LocalFile file={file} number={number} size={sizes.touch} />
      <IconButton icon="close" label={`Take off attachment ${number}`} onPress={onRemove} />
    </Row>
  );
}

/** A comment's files: on the server, or still on this device while the comment is queued. */
export function Attachments({ entry: { attachments = [], item } }) {
  if (attachments.length === 0 && !item?.files.length) return null;
  const pdfs = attachments.filter(({ contentType }) => isPdf(contentType)).map(({ key }) => key);
  return (
    <Row wrap>
      {attachments.map(({ key, contentType }, index) =>
        isPdf(contentType) ? (
          <PdfButton
            key={key}
            fileKey={key}
            label={pdfs.length > 1 ? `Open PDF ${pdfs.indexOf(key) + 1}` : 'Open PDF'}
          />
        ) : (
          <Thumbnail key={key} imageKey={key} label={`photo ${index + 1}`} />
        ),
      )}
      {item?.files.map((file, index) => (
        <LocalFile key={file.storedAs} file={file} number={index + 1} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: radius.sm, backgroundColor: palette.page },
  named: { paddingLeft: space.sm },
});
