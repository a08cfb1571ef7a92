import { useState } from 'react';
import { useStore } from 'react-redux';
import { saveFile } from '../platform/saveFile';
import { callAs, FILE_SILENCE_MS } from '../store/http';
import { showError } from '../utils/showToast';
import { withoutBlanks } from '../utils/withoutBlanks';
import { useUser } from './session';

/** `download({ url, params, name })` saves a server file in a browser, and shares it on a phone. */
export function useDownload() {
  const store = useStore();
  const userId = useUser().id;
  const [busy, setBusy] = useState(false);

  async function download({ url, params = {}, name }) {
    setBusy(true);
    try {
      const request = {
        url,
        params: withoutBlanks(params),
        responseType: 'arraybuffer',
        silenceMs: FILE_SILENCE_MS,
      };
      const { data, headers } = await callAs(userId, request, store);
      await saveFile(data, name, headers['content-type'].split(';')[0]);
    } catch (failure) {
      showError(failure);
    }
    setBusy(false);
  }
  return [download, busy];
}
