import { getIn, setIn, useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { withoutBlanks } from '../utils/withoutBlanks';
import { useDraft } from './useDraft';

function schemaErrors(schema, body) {
  const issues = schema?.safeParse(body).error?.issues ?? [];
  return issues.map(({ path, message }) => [path.join('.') || 'form', message]);
}

/** Formik's nested errors from `[path, message]` pairs; the first message for a path wins. */
function nest(pairs) {
  const parentHasMessage = (errors, path) =>
    path
      .split('.')
      .some((_, end, parts) => end > 0 && typeof getIn(errors, parts.slice(0, end)) === 'string');
  return pairs.reduce(
    (errors, [path, message]) =>
      !message || getIn(errors, path) || parentHasMessage(errors, path)
        ? errors
        : setIn(errors, path, message),
    {},
  );
}

/**
 * Formik, checked by a zod schema. `onSubmit(body, values)` may throw the server's refusal,
 * which then shows beside its fields. With `draftKey`, what is typed survives leaving and restarts.
 */
export function useForm({
  initialValues,
  schema,
  validate,
  toBody = (values) => values,
  onSubmit,
  draftKey,
}) {
  const draft = useDraft(draftKey);
  const [restored, setRestored] = useState(Boolean(draft?.found));

  // Blanks are left out, except where one clears a value that the form opened with.
  function bodyOf(values) {
    const body = toBody(values);
    const cleared = Object.entries(body).filter(([name, value]) => value === '' && initialValues[name]);
    return { ...withoutBlanks(body), ...Object.fromEntries(cleared) };
  }
  const check = (values) =>
    nest([...Object.entries(validate?.(values) ?? {}), ...schemaErrors(schema, bodyOf(values))]);

  const form = useFormik({
    initialValues: draft?.found ?? initialValues,
    validate: check,
    // Formik would check after a render and then render again, so the errors are worked out below instead.
    validateOnChange: false,
    validateOnBlur: false,
    async onSubmit(values, { setStatus, resetForm }) {
      setStatus(undefined);
      // The queue holds it from here, so a restart must not offer it again. A refusal saves the draft anew.
      draft?.forget();
      try {
        await onSubmit(bodyOf(values), values);
        setRestored(false);
        resetForm({ values });
      } catch (failure) {
        draft?.keep(values);
        setStatus({ message: failure.message, fields: failure.fields ?? {}, values });
      }
    },
  });

  const { values, dirty, touched, submitCount } = form;
  const nothingToKeep = !dirty && !restored;
  useEffect(() => {
    if (nothingToKeep) draft?.forget();
    else draft?.keep(values);
  }, [draft, values, nothingToKeep]);

  function discardDraft() {
    draft?.forget();
    setRestored(false);
    form.resetForm({ values: initialValues });
  }

  const errors = dirty || submitCount > 0 || Object.keys(touched).length > 0 ? check(values) : {};
  return { ...form, errors, restored, discardDraft, keepsDraft: Boolean(draft) };
}
