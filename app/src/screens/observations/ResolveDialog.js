import { formatRupees } from '#core/money.js';
import { OUTCOMES } from '#core/observations.js';
import { resolution } from '#core/schemas/observations.js';
import { useState } from 'react';
import { FormDialog, MoneyField, Notice, PillField, TextField } from '../../components';
import { useCommentDraft } from '../../components/thread';
import { useUser } from '../../hooks';
import { dotted, optionsOf } from '../../utils';
import { observationPath, useResolveObservationMutation } from './api';
import { recordTitle, ruleTitle } from './wording';

const MEANINGS = {
  breach: 'The rule was broken, and the money is not coming back.',
  recovered: 'The rule was broken, and all or part of the money came back.',
  justified: 'There was a good reason.',
  entry_error: 'The record was typed wrongly.',
};

function summaryOf(observation) {
  const { rule, amount, corrected } = observation;
  const stake = corrected ? 'corrected' : amount > 0 && `${formatRupees(amount)} at stake`;
  return dotted(ruleTitle(rule), recordTitle(observation), stake);
}

/** Starts from whatever the TL had begun to type in the thread. */
export function ResolveDialog({ observation, onClose }) {
  const { id, status, resolvedBy, resolvedByName, amount, thread } = observation;
  const [resolve] = useResolveObservationMutation();
  const draft = useCommentDraft(observationPath(id));
  const beaten = useUser().id !== resolvedBy && status === 'resolved';
  // Figures that change behind the open dialog are refused once, so that they are never resolved unseen.
  const [seenSeq, setSeenSeq] = useState(thread.at(-1).seq);

  async function submit(body) {
    try {
      await resolve({ id, ...body, seenSeq: seenSeq ?? thread.at(-1).seq }).unwrap();
    } catch (failure) {
      if (failure.code === 'figures_changed') setSeenSeq(null);
      throw failure;
    }
    if (body.comment.includes(draft.text.trim())) draft.setText('');
  }

  function keepAsComment(form) {
    const { comment } = form.values;
    if (comment.includes(draft.text.trim())) draft.setText(comment);
    else draft.putBack(comment);
    form.discardDraft();
    onClose();
  }

  const fields = (form) => (
    <>
      {beaten && (
        <Notice
          tone="warning"
          title={`${resolvedByName} resolved this first`}
          message="What you wrote is kept. You can add it to the conversation."
          action={{ label: 'Keep as a comment', onPress: () => keepAsComment(form) }}
        />
      )}
      <PillField
        name="outcome"
        label="Outcome"
        options={optionsOf(OUTCOMES)}
        hint={MEANINGS[form.values.outcome]}
      />
      {form.values.outcome === 'recovered' && <MoneyField name="recoveredAmount" label="Amount recovered" />}
      <TextField
        name="comment"
        label="Resolving comment"
        placeholder="What was found, and what was done"
        multiline
      />
    </>
  );

  return (
    <FormDialog
      visible
      title="Resolve observation"
      message={summaryOf(observation)}
      submitLabel="Mark resolved"
      initialValues={{ outcome: '', recoveredAmount: amount || '', comment: draft.text }}
      draftKey={`resolve/${id}`}
      schema={resolution}
      validate={({ outcome }) => (outcome ? {} : { outcome: 'Choose an outcome' })}
      toBody={({ recoveredAmount, ...rest }) =>
        rest.outcome === 'recovered' ? { ...rest, recoveredAmount } : rest
      }
      onSubmit={submit}
      onClose={onClose}
    >
      {fields}
    </FormDialog>
  );
}
