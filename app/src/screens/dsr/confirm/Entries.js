import { DSR_FIELDS, overruledFields } from '#core/dsr.js';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { Button, Stack, TextField } from '../../../components';
import { ValueCheck } from './ValueCheck';

/** The four values. Once a clear reading is changed, the note that it needs is asked for beneath it. */
export function Entries({ dsr, onShow }) {
  const { values } = useFormikContext();
  const [noting, setNoting] = useState(false);
  const [overruled] = overruledFields(dsr.reading, values.extracted);
  const freeNote =
    noting || values.note ? (
      <TextField
        multiline
        optional
        name="note"
        label="Note for your Team Leader"
        onChange={() => setNoting(true)}
      />
    ) : (
      <Button compact variant="text" icon="notes" label="Add a note" onPress={() => setNoting(true)} />
    );

  return (
    <Stack gap="sm">
      {DSR_FIELDS.map((field) => (
        <ValueCheck key={field} dsr={dsr} field={field} onShow={onShow}>
          {field === overruled && (
            <TextField name="note" label="Why did you change it?" hint="Your Team Leader sees this note." />
          )}
        </ValueCheck>
      ))}
      {!overruled && freeNote}
    </Stack>
  );
}
