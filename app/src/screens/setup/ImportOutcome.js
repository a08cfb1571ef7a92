import { formatRupees } from '#core/money.js';
import { Fragment, useState } from 'react';
import {
  Button,
  Divider,
  FigureCard,
  Grid,
  Notice,
  Section,
  Stack,
  StatusPill,
  Text,
} from '../../components';
import { RowSummary } from './RowSummary';

const ROWS_AT_ONCE = 50;

export function ImportProblems({ file, error }) {
  const problems = Object.entries(error.fields ?? {});
  const message = problems.length > 0 ? 'Correct these in the file, then choose it again.' : error.message;
  return (
    <Section title={file.name}>
      <Notice tone="danger" title="Nothing was imported" message={message} />
      {problems.map(([place, cause]) => (
        <Stack key={place} gap="xs">
          <Text variant="label">{place}</Text>
          <Text variant="small" tone="charcoal" selectable>
            {cause}
          </Text>
        </Stack>
      ))}
    </Section>
  );
}

const isChange = (row) => row.replacedAmount !== null;

export function ImportPreview({ list, file, preview: { items, unchangedCount, skipped } }) {
  const [shownCount, setShownCount] = useState(ROWS_AT_ONCE);
  const changes = items.filter(isChange);
  const rows = [...changes, ...items.filter((row) => !isChange(row))];

  return (
    <>
      <Grid columns={3} wideColumns={3}>
        <FigureCard tone="success" label="New" value={items.length - changes.length} />
        <FigureCard tone="warning" label="Changed" value={changes.length} />
        <FigureCard label="Same" value={unchangedCount} />
      </Grid>
      {skipped.length > 0 && <Notice tone="warning" title="Not read" message={skipped.join(', ')} />}
      <Section title={file.name} hint={items.length > 0 && 'Nothing is saved until you import.'}>
        {items.length === 0 && <Notice message="Every row of this file is already in the list." />}
        {rows.slice(0, shownCount).map((row, place) => (
          <Fragment key={place}>
            <Divider />
            <RowSummary
              list={list}
              row={row}
              pill={
                isChange(row) && (
                  <StatusPill
                    tone="warning"
                    icon="history"
                    label={`Was ${formatRupees(row.replacedAmount)}`}
                  />
                )
              }
            />
          </Fragment>
        ))}
        {rows.length > shownCount && (
          <Button
            compact
            variant="text"
            label={`Show more (${rows.length - shownCount} left)`}
            onPress={() => setShownCount(shownCount + ROWS_AT_ONCE)}
          />
        )}
      </Section>
    </>
  );
}
