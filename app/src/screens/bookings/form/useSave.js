import { countOf } from '#core/text.js';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useSubmit } from '../../../hooks';
import { refreshEverything } from '../../../store';
import { showSaved, showToast } from '../../../utils';

/** Sends or queues a form's write, says what came of it, and shows the booking. */
export function useSave() {
  const submit = useSubmit();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const route = useRoute();

  return async function save({ id, bookingNo }, noun, write) {
    const correct = { screen: route.name, params: { id: route.params?.id } };
    const sending = submit({
      label: `${noun}: ${bookingNo}`,
      recordId: id,
      dependsOn: id,
      correct,
      ...write,
    });
    const { sent, reply } = await sending.catch((refusal) => {
      // The booking may have changed meanwhile, which the form then offers to take in.
      dispatch(refreshEverything());
      throw refusal;
    });

    const open = sent ? reply.observations.length : 0;
    if (open > 0) showToast(`${noun} saved, with ${countOf(open, 'open observation')}`, 'warning');
    else showSaved(sent, `${noun} saved`);
    navigation.popTo('BookingDetail', { id });
  };
}
