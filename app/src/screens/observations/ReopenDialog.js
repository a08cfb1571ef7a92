import { reopening } from '#core/schemas/observations.js';
import { FormDialog, TextField } from '../../components';
import { useReopenObservationMutation } from './api';

export function ReopenDialog({ id, onClose }) {
  const [reopen] = useReopenObservationMutation();
  return (
    <FormDialog
      visible
      title="Reopen observation"
      message="The earlier resolution stays in the conversation, and the time allowed starts again."
      submitLabel="Mark open"
      initialValues={{ comment: '' }}
      draftKey={`reopen/${id}`}
      schema={reopening}
      onSubmit={(body) => reopen({ id, ...body }).unwrap()}
      onClose={onClose}
    >
      <TextField
        name="comment"
        label="Reopening comment"
        placeholder="What is still to be settled"
        multiline
        autoFocus
      />
    </FormDialog>
  );
}
