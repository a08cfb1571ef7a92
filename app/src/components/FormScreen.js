import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useCorrection } from '../hooks/outbox';
import { Button } from './Button';
import { ConfirmDialog } from './Dialogs';
import { ErrorSpots, useScrollToError } from './fields/errorSpots';
import { FormProblems } from './fields/Field';
import { Row } from './Layout';
import { Notice } from './Notice';
import { Screen } from './Screen';

/** Asks before the screen is left while `when` holds. */
export function LeaveGuard({
  when,
  message = 'What you entered here has not been saved.',
  onDiscard,
  keepsDraft,
}) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  function discard() {
    onDiscard?.();
    navigation.dispatch(leaving);
  }
  return (
    <ConfirmDialog
      visible={Boolean(leaving)}
      title="Discard your changes?"
      message={message}
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={discard}
      onClose={() => setLeaving(null)}
    >
      {keepsDraft && (
        <Button
          variant="outline"
          icon="save"
          label="Keep as draft"
          onPress={() => navigation.dispatch(leaving)}
        />
      )}
    </ConfirmDialog>
  );
}

export function FormScreen({ form, submitLabel = 'Save', summary, cancel = true, children, width = 'form' }) {
  const navigation = useNavigation();
  const correction = useCorrection();
  const { scrollRef, spots } = useScrollToError(form);
  const footer = (
    <>
      <FormProblems />
      {summary}
      <Row gap="ms" align="stretch">
        {cancel && <Button grow variant="secondary" label="Cancel" onPress={navigation.goBack} />}
        <Button grow label={submitLabel} busy={form.isSubmitting} onPress={form.submitForm} />
      </Row>
    </>
  );
  return (
    <FormikProvider value={form}>
      <Screen width={width} footer={footer} scrollRef={scrollRef}>
        {correction?.error && (
          <Notice tone="warning" title="The server did not accept this" message={correction.error.message} />
        )}
        {form.restored && (
          <Notice
            icon="restore"
            message="Your unsaved entries were restored."
            action={{ label: 'Start again', onPress: form.discardDraft }}
          />
        )}
        <ErrorSpots value={spots}>{children}</ErrorSpots>
      </Screen>
      <LeaveGuard
        when={form.dirty && !form.isSubmitting}
        onDiscard={form.discardDraft}
        keepsDraft={form.keepsDraft}
      />
    </FormikProvider>
  );
}
