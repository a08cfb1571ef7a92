import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { usePending } from '../../../hooks';
import { ActionStrip } from '../ActionStrip';
import { isQueuedFor, QUEUED, useFirstDsrsQuery } from '../api';

const MESSAGES = {
  queued: 'A photo for this day is waiting to be sent. A new one replaces it.',
  draft: 'This day has a draft. A new photo replaces its photo.',
  pending_review: 'This day’s DSR is already submitted.',
  approved: 'This day’s DSR is already approved.',
};

/** Says, before the photo is taken, that the day already has a DSR. */
export function DayTakenNotice({ day }) {
  const navigation = useNavigation();
  const { currentData } = useFirstDsrsQuery(day, { skip: !day.outletId });
  const live = currentData?.items.find(({ status }) => status !== 'rejected');
  const queued = usePending({ kind: QUEUED.photo, state: 'pending' }).some(isQueuedFor(day));
  if (!live && !queued) return null;

  return (
    <ActionStrip
      tone={live && live.status !== 'draft' ? 'warning' : 'info'}
      message={MESSAGES[live?.status ?? 'queued']}
      action={live && { label: 'Open it', onPress: () => navigation.replace('DsrDetail', { id: live.id }) }}
      style={styles.edgeToEdge}
    />
  );
}

const styles = StyleSheet.create({ edgeToEdge: { borderRadius: 0 } });
