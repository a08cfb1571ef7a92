import { labelOf } from '#core/labels.js';
import { useSelector } from 'react-redux';
import { useRemembered, useSubmit } from '../../hooks';
import { newId } from '../../utils';
import { useVerificationsQuery } from './api';
import { progressOf } from './progress';

const NOTES_KEPT = 50;

// The walk round the car never waits for an upload, so a refusal goes to the Outbox.
const IN_BACKGROUND = { waitMs: 0, quiet: true, isPresent: () => false };

/** A booking's verification, with or without a connection, and the two things to do to it. */
export function useVerification({ id: bookingId, bookingNo }) {
  const submit = useSubmit();
  const query = useVerificationsQuery({ bookingId });
  const outbox = useSelector((state) => state.outbox);
  const [notes, setNotes] = useRemembered('verifications', []);

  const noted = notes.find((note) => note.bookingId === bookingId);
  const progress = progressOf({ records: query.currentData?.items ?? [], noted, outbox });
  const refused = (test) => progress.unsent.find((item) => item.state === 'parked' && test(item))?.id;

  function note(id, changes) {
    const updated = { bookingId, id, photos: [], ...(noted?.id === id && noted), ...changes };
    return setNotes([updated, ...notes.filter((each) => each !== noted)].slice(0, NOTES_KEPT));
  }
  const send = (id, write) => submit({ recordId: id, dependsOn: [bookingId, id], ...write });

  async function start() {
    const id = newId();
    const label = `Start of verification ${bookingNo}`;
    await send(id, {
      ...IN_BACKGROUND,
      label,
      kind: 'verification',
      url: '/verifications',
      body: { id, bookingId },
    });
    await note(id);
    return id;
  }

  async function addPhoto({ file, ...tags }) {
    const id = progress.id ?? (await start());
    const body = { id: newId(), ...tags };
    await send(id, {
      ...IN_BACKGROUND,
      label: `${labelOf(body.step)} photo ${bookingNo}`,
      kind: 'verificationPhoto',
      url: `/verifications/${id}/photos`,
      body,
      files: { imageKey: file },
      replaces: refused((item) => item.body.step === body.step),
      correct: { screen: 'VerificationWizard', params: { id: bookingId } },
    });
    const others = noted?.id === id ? noted.photos.filter(({ step }) => step !== body.step) : [];
    await note(id, { photos: [...others, body] });
  }

  async function handIn() {
    const outcome = await send(progress.id, {
      label: `Verification ${bookingNo}`,
      kind: 'verificationSubmit',
      url: `/verifications/${progress.id}/submit`,
      replaces: refused(({ kind }) => kind === 'verificationSubmit'),
    });
    await note(progress.id, { submitted: true });
    return outcome;
  }

  return { ...progress, loading: query.isLoading && !noted, addPhoto, handIn };
}
