import { isVerificationMissing } from '#core/sale.js';
import { countOf } from '#core/text.js';
import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { Row, Stack, StatusPill, Text } from '../../../components';
import { palette, sizes, space } from '../../../constants/tokens';
import { useOutlets } from '../../../hooks';
import { VerificationMissing } from '../BookingCard';
import { carOf, dotted } from '../wording';
import { MoneyTrail } from './MoneyTrail';

export function BookingHeading({ booking, actions }) {
  const navigation = useNavigation();
  const outletName = useOutlets().nameOf(booking.outletId);
  const open = booking.observations?.length ?? 0;

  const flag = (screen, pill) => (
    <Pressable
      key={screen}
      role="button"
      onPress={() => navigation.navigate('BookingDetail', { id: booking.id, screen })}
      style={({ pressed }) => [styles.flag, pressed && styles.pressed]}
    >
      {pill}
    </Pressable>
  );
  const flags = [
    open > 0 &&
      flag('Observations', <StatusPill tone="danger" icon="flag" label={countOf(open, 'observation')} />),
    isVerificationMissing(booking) && flag('Verification', <VerificationMissing />),
  ].filter(Boolean);

  return (
    <Stack gap="sm" style={styles.heading}>
      <Row gap="ms">
        <View style={styles.names}>
          <Text variant="heading" numberOfLines={2}>
            {booking.customerName}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {dotted(carOf(booking), outletName)}
          </Text>
        </View>
        <View>
          <StatusPill code={booking.status} />
        </View>
        {actions}
      </Row>
      <MoneyTrail booking={booking} />
      {flags.length > 0 && (
        <Row wrap style={styles.flags}>
          {flags}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.md, paddingTop: space.ms, backgroundColor: palette.card },
  names: { flex: 1 },
  flags: { rowGap: 0, marginTop: -space.sm },
  flag: { minHeight: sizes.touch, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
});
