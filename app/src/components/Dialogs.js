import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useForm } from '../hooks/useForm';
import { Button } from './Button';
import { FormProblems } from './fields/Field';
import { TextField } from './fields/TextFields';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** `onConfirm` may be slow or throw; the dialog waits, and shows why it failed. */
export function ConfirmDialog({
  visible,
  title,
  message,
  children,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}) {
  const [{ busy, failure }, setOutcome] = useState({});

  function close() {
    setOutcome({});
    onClose();
  }
  async function confirm() {
    setOutcome({ busy: true });
    try {
      await onConfirm();
      close();
    } catch (error) {
      setOutcome({ failure: error });
    }
  }

  const footer = (
    <>
      <Button grow variant="secondary" label={cancelLabel} onPress={close} />
      <Button grow label={confirmLabel} busy={busy} onPress={confirm} />
    </>
  );
  return (
    <Sheet visible={visible} title={title} onClose={close} footer={footer}>
      {Boolean(message) && <Text>{message}</Text>}
      {children}
      {failure && <Notice tone="danger" message={failure.message} />}
    </Sheet>
  );
}

function OpenFormDialog({
  title,
  message,
  submitLabel = 'Save',
  cancelLabel = 'Cancel',
  onSubmit,
  onClose,
  children,
  ...options
}) {
  const form = useForm({
    ...options,
    async onSubmit(body, values) {
      await onSubmit(body, values);
      onClose();
    },
  });
  const footer = (
    <>
      <Button grow variant="secondary" label={cancelLabel} onPress={onClose} />
      <Button grow label={submitLabel} busy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
  return (
    <Sheet visible title={title} onClose={onClose} closeOnBackdrop={!form.dirty} footer={footer}>
      <FormikProvider value={form}>
        {Boolean(message) && (
          <Text variant="small" tone="muted">
            {message}
          </Text>
        )}
        {typeof children === 'function' ? children(form) : children}
        <FormProblems />
      </FormikProvider>
    </Sheet>
  );
}

/** A short form in a sheet. It takes useForm's options, and starts afresh each time that it opens. */
export const FormDialog = ({ visible, ...rest }) => (visible ? <OpenFormDialog {...rest} /> : null);

/** Asks for one required text, and passes it trimmed to `onSubmit`. */
export function ReasonDialog({ name = 'reason', label = 'Reason', placeholder, onSubmit, ...rest }) {
  return (
    <FormDialog
      initialValues={{ [name]: '' }}
      validate={(values) => (values[name].trim() ? {} : { [name]: `Enter a ${name}` })}
      onSubmit={(body) => onSubmit(body[name].trim())}
      {...rest}
    >
      <TextField name={name} label={label} placeholder={placeholder} multiline autoFocus />
    </FormDialog>
  );
}
