import { addDays, formatDay, today } from '#core/days.js';
import { useNavigation } from '@react-navigation/native';
import { useDelivered, usePending, useUser } from '../../hooks';
import { showToast } from '../../utils';
import { isQueuedFor, QUEUED, useFirstDsrsQuery } from './api';

const MOST_SHOWN = 3;
const DAYS_ASKED = 30;

function request({ status, reportDate, outletName, rejectReason }) {
  const day = formatDay(reportDate, 'D MMM');
  return status === 'draft'
    ? { icon: 'fact-check', title: `Confirm the DSR for ${day}`, subtitle: `${outletName} · not submitted` }
    : { icon: 'photo-camera', title: `Retake the DSR for ${day}`, subtitle: `Rejected: ${rejectReason}` };
}

/** Home's rows for the DSRs that wait on this user: a photo read once the signal came back, or a rejected day. */
export function useDsrTasks() {
  const navigation = useNavigation();
  const user = useUser();
  const { data } = useFirstDsrsQuery({ unfinished: true, from: addDays(today(), -DAYS_ASKED) });
  const queue = usePending({ kind: Object.values(QUEUED) });
  const open =
    ({ id }) =>
    () =>
      navigation.navigate('DsrDetail', { id });

  useDelivered((item, dsr) => {
    const atCamera = navigation.getState().routes.at(-1).name === 'DsrCapture';
    if (item.kind === QUEUED.photo && !atCamera)
      showToast(`Photo sent. ${request(dsr).title}`, 'info', { onPress: open(dsr) });
  });

  return (data?.items ?? [])
    .filter((dsr) => (user.role === 'pc' || dsr.createdBy === user.id) && !queue.some(isQueuedFor(dsr)))
    .slice(0, MOST_SHOWN)
    .map((dsr) => ({ id: dsr.id, ...request(dsr), onPress: open(dsr) }));
}
