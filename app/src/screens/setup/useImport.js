import { limits, megabytes } from '#core/limits.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { pickDocument } from '../../platform/pickDocument';
import { showError } from '../../utils';
import { useImportFileMutation, usePreviewImportMutation } from './api';
import { showAdded } from './showAdded';

// Phones and Windows disagree on what a CSV file's type is.
const SPREADSHEETS = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
];
const TOO_LARGE = { message: `A file can be at most ${megabytes(limits.importBytes)}` };

/** Choosing a file shows its preview. Only `save` imports it. */
export function useImport(list) {
  const navigation = useNavigation();
  const [{ file, data: preview, error }, setChoice] = useState({});
  const [read, { isLoading: reading }] = usePreviewImportMutation();
  const [send, { isLoading: saving }] = useImportFileMutation();

  async function choose() {
    const picked = await pickDocument(SPREADSHEETS).catch(showError);
    if (!picked) return;
    setChoice({ file: picked });
    const isTooLarge = picked.size > limits.importBytes;
    const outcome = isTooLarge ? { error: TOO_LARGE } : await read({ list: list.name, file: picked });
    setChoice({ file: picked, ...outcome });
  }

  async function save() {
    const outcome = await send({ list: list.name, file });
    if (outcome.error) showError(outcome.error);
    else showAdded(navigation, list, outcome.data.items);
  }

  return { file, preview, error, reading, saving, choose, save };
}
