import { getIn, setIn, useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { remember } from '../store/remembered';
import { withoutBlanks } from '../utils/withoutBlanks';

const DRAFT_DELAY_MS = 400;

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
  const dispatch = useDispatch();
  const store = useStore();
  const [{ userId, draft }] = useState(() => {
    const { session, remembered } = store.getState();
    return { userId: session.user?.id, draft: draftKey && remembered[`draft/${draftKey}`] };
  });
  const [restored, setRestored] = useState(Boolean(draft));

  // Blanks are left out, except where one clears a value that the form opened with.
  function bodyOf(values) {
    const body = toBody(values);
    const cleared = Object.entries(body).filter(([name, value]) => value === '' && initialValues[name]);
    return { ...withoutBlanks(body), ...Object.fromEntries(cleared) };
  }
  const forgetDraft = () => draftKey && dispatch(remember(userId, `draft/${draftKey}`, undefined));

  const form = useFormik({
    initialValues: draft || initialValues,
    validate: (values) =>
      nest([...Object.entries(validate?.(values) ?? {}), ...schemaErrors(schema, bodyOf(values))]),
    async onSubmit(values, { setStatus, resetForm }) {
      setStatus(undefined);
      try {
        await onSubmit(bodyOf(values), values);
        forgetDraft();
        resetForm({ values });
      } catch (failure) {
        setStatus({ message: failure.message, fields: failure.fields ?? {}, values });
      }
    },
  });

  const { values, dirty, isSubmitting } = form;
  useEffect(() => {
    if (!draftKey || !dirty || isSubmitting) return undefined;
    const timer = setTimeout(() => dispatch(remember(userId, `draft/${draftKey}`, values)), DRAFT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, userId, draftKey, values, dirty, isSubmitting]);

  function discardDraft() {
    forgetDraft();
    setRestored(false);
    form.resetForm({ values: initialValues });
  }

  return { ...form, restored, discardDraft };
}
