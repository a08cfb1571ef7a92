import { nextStep, VERIFICATION_STEPS } from '#core/verification.js';

const isRefused = (item) => item?.state === 'parked' || item?.state === 'set_aside';

/**
 * Where a booking's verification stands, from the server's `records`, what was `noted` on this device and the
 * `outbox`. The note covers a write that has left the outbox before the server could be asked again.
 */
export function progressOf({ records, noted, outbox }) {
  const submitted = records.find(({ status }) => status === 'submitted');
  if (submitted) return { ...submitted, unsent: [] };

  const abandoned = outbox.some(
    ({ kind, recordId, state }) => kind === 'verification' && recordId === noted?.id && state === 'set_aside',
  );
  const own = abandoned ? undefined : noted;
  const id = own?.id ?? records[0]?.id;
  const items = outbox.filter(({ recordId }) => id && recordId === id);

  const takenHere = (own?.photos ?? [])
    .map((photo) => ({ ...photo, item: items.find(({ body }) => body.id === photo.id) }))
    .filter(({ item }) => !isRefused(item));
  const stored = records.find((record) => record.id === id)?.photos ?? [];
  const oldestFirst = [...takenHere, ...stored].sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt));
  const photos = VERIFICATION_STEPS.flatMap(
    (step) => oldestFirst.findLast((photo) => photo.step === step) ?? [],
  );

  const submission = items.findLast(({ kind }) => kind === 'verificationSubmit');
  const handedIn = own?.submitted && !isRefused(submission) && !nextStep(photos);
  return {
    id,
    status: id && (handedIn ? 'submitted' : 'in_progress'),
    photos,
    unsent: items.filter(({ state }) => state !== 'set_aside'),
  };
}
