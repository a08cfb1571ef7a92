import { formatDay } from '#core/days.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useSubmit } from '../../../hooks';
import { showToast } from '../../../utils';
import { cacheDsr, QUEUED } from '../api';

/** Queues the photo. If it is read while the PC waits, its values open for confirming. */
export function useSendPhoto() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const submit = useSubmit();
  const [{ progress, error }, setState] = useState({});

  async function send(day, photo) {
    setState({ progress: 0 });
    try {
      const { sent, reply } = await submit({
        label: `DSR photo for ${formatDay(day.reportDate)}`,
        kind: QUEUED.photo,
        url: '/dsrs/capture',
        body: day,
        // A photo that is already in the queue stays there.
        files: photo.storedAs ? undefined : { imageKey: photo },
        correct: { screen: 'DsrCapture' },
        onProgress: (fraction) => setState({ progress: fraction }),
      });
      if (!sent) showToast('Photo saved. You will confirm its values once it is read.');
      if (!navigation.isFocused()) return setState({});
      if (!sent) return navigation.popTo('DsrList', { status: '' });
      dispatch(cacheDsr(reply));
      return navigation.replace('DsrDetail', { id: reply.id });
    } catch (failure) {
      return setState({ error: failure });
    }
  }
  return { send, progress, error, clearError: () => setState({}) };
}
