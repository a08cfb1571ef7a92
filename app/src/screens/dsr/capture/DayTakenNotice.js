import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, Icon, Row, Text } from '../../../components';
import { space, tones } from '../../../constants/tokens';
import { usePending } from '../../../hooks';
import { QUEUED, useFirstDsrsQuery } from '../api';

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
  const queued = usePending({ kind: QUEUED.photo, state: 'pending' }).some(
    ({ body }) => body.outletId === day.outletId && body.reportDate === day.reportDate,
  );
  if (!live && !queued) return null;

  const tone = live && live.status !== 'draft' ? 'warning' : 'info';
  return (
    <Row style={[styles.strip, { backgroundColor: tones[tone].tint }]}>
      <Icon name={tones[tone].icon} tone={tone} />
      <Text variant="small" tone={tone} style={styles.message}>
        {MESSAGES[live?.status ?? 'queued']}
      </Text>
      {live && (
        <Button
          compact
          variant="text"
          label="Open it"
          onPress={() => navigation.replace('DsrDetail', { id: live.id })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingLeft: space.md, padding: space.xs },
  message: { flex: 1 },
});
