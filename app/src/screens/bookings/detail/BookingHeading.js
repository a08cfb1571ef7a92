import { isVerificationMissing } from '#core/sale.js';
import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { Row, StatusPill, Text } from '../../../components';
import { dimmed, palette, sizes, space } from '../../../constants/tokens';
import { useOutlets, useWide } from '../../../hooks';
import { dotted } from '../../../utils';
import { OpenObservations, VerificationMissing } from '../BookingCard';
import { carOf } from '../wording';
import { BookingActions } from './BookingActions';

export function BookingHeading({ booking }) {
  const wide = useWide();
  const navigation = useNavigation();
  const outletName = useOutlets().nameOf(booking.outletId);
  const open = booking.observations?.length ?? booking.openObservations;

  const flag = (screen, pill) => (
    <Pressable
      key={screen}
      role="button"
      onPress={() => navigation.navigate('BookingDetail', { id: booking.id, screen })}
      style={({ pressed }) => [styles.flag, pressed && dimmed]}
    >
      {pill}
    </Pressable>
  );
  const flags = [
    open > 0 && flag('Observations', <OpenObservations count={open} />),
    isVerificationMissing(booking) && flag('Verification', <VerificationMissing />),
  ].filter(Boolean);

  return (
    <View style={styles.heading}>
      <Row gap="ms">
        <View style={styles.names}>
          <Text variant="heading" numberOfLines={2}>
            {booking.customerName}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {dotted(carOf(booking), outletName)}
          </Text>
        </View>
        {wide && flags}
        <View>
          <StatusPill code={booking.status} />
        </View>
        {wide && <BookingActions booking={booking} />}
      </Row>
      {!wide && flags.length > 0 && (
        <Row wrap style={styles.flags}>
          {flags}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.md, paddingTop: space.ms, backgroundColor: palette.card },
  names: { flex: 1 },
  flags: { rowGap: 0, marginTop: -space.xs },
  flag: { minHeight: sizes.touch, justifyContent: 'center' },
});
