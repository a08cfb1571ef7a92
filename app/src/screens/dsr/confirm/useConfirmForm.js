import { formatDay } from '#core/days.js';
import { byField, DSR_FIELDS, submissionProblems } from '#core/dsr.js';
import { dsrSubmission } from '#core/schemas/dsr.js';
import { useNavigation } from '@react-navigation/native';
import { useCorrection, useForm, useSubmit } from '../../../hooks';
import { showSaved } from '../../../utils';
import { QUEUED } from '../api';

export function useConfirmForm({ id, reading, readingId, imageKey, reportDate }) {
  const navigation = useNavigation();
  const submit = useSubmit();
  const refused = useCorrection()?.body;
  const earlier = refused?.imageKey === imageKey ? refused : undefined;
  const toBody = (values) => ({
    ...values,
    imageKey,
    confirmed: DSR_FIELDS.filter((field) => values.confirmed[field]),
  });

  return useForm({
    initialValues: {
      extracted: earlier?.extracted ?? byField((field) => reading?.[field] ?? ''),
      confirmed: byField((field) => earlier?.confirmed.includes(field) ?? false),
      note: earlier?.note ?? '',
    },
    draftKey: `dsr/${readingId ?? imageKey}`,
    schema: dsrSubmission,
    toBody,
    validate(values) {
      // An empty field needs a value, not a tick as well.
      const empty = DSR_FIELDS.filter((field) => values.extracted[field] === '');
      const body = toBody(values);
      return {
        ...Object.fromEntries(empty.map((field) => [`extracted.${field}`, 'Type the value'])),
        ...submissionProblems(reading, { ...body, confirmed: [...body.confirmed, ...empty] }),
      };
    },
    async onSubmit(body) {
      const { sent } = await submit({
        label: `DSR for ${formatDay(reportDate)}`,
        kind: QUEUED.submission,
        recordId: id,
        url: `/dsrs/${id}/submit`,
        body,
        correct: { screen: 'DsrDetail', params: { id } },
      });
      showSaved(sent, 'DSR submitted for review');
      if (navigation.isFocused()) navigation.popTo('DsrList', { status: '' });
    },
  });
}
