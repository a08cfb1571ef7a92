import { summaryOf } from '#core/rules/index.js';
import { withBufferCap } from '#core/sale.js';
import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loaded, Screen } from '../../../components';
import { palette, space, typography } from '../../../constants/tokens';
import { useWide } from '../../../hooks';
import { RecordObservations } from '../../observations/RecordObservations';
import { VerificationTab } from '../../verification/VerificationTab';
import { useBooking } from '../useBooking';
import { usePolicy } from '../usePolicy';
import { TAB_NAMES } from '../wording';
import { BookingActions } from './BookingActions';
import { BookingHeading } from './BookingHeading';
import { DiscountsTab } from './DiscountsTab';
import { ExchangeTab } from './ExchangeTab';
import { PricingTab } from './PricingTab';
import { TimelineTab } from './TimelineTab';
import { OnceSent, UnsentWrites } from './Unsent';
import { VasTab } from './VasTab';

const Tabs = createMaterialTopTabNavigator();

const ObservationsTab = ({ booking }) => (
  <OnceSent booking={booking} hint="The audit rules run when this booking reaches the server.">
    <RecordObservations bookingId={booking.id} />
  </OnceSent>
);

const PAGES = {
  Pricing: PricingTab,
  Discounts: DiscountsTab,
  VAS: VasTab,
  Exchange: ExchangeTab,
  Verification: VerificationTab,
  Observations: ObservationsTab,
};
const TWO_COLUMNS = ['Pricing', 'Discounts'];

/** The server's figures or, for what it has not seen yet, those of the same rules run here. */
function useAudit(booking) {
  const policy = usePolicy(booking.audit ? undefined : booking.outletId);
  return booking.audit ?? (policy && summaryOf(withBufferCap(booking, policy.thresholds), policy));
}

function BookingTabs({ booking, query, tab }) {
  const audit = useAudit(booking);
  const open = booking.observations?.length;
  const labelOf = (name) => (name === 'Observations' && open ? `${name} (${open})` : name);
  return (
    <Tabs.Navigator
      initialRouteName={tab}
      backBehavior="none"
      screenOptions={useWide() ? tabBar : scrollingTabBar}
    >
      {Object.entries(PAGES).map(([name, Page]) => (
        <Tabs.Screen key={name} name={name} options={{ tabBarLabel: labelOf(name) }}>
          {() => (
            <Screen query={query} width={TWO_COLUMNS.includes(name) ? 'page' : 'list'}>
              <UnsentWrites items={booking.unsent} />
              <Page booking={booking} audit={audit} />
            </Screen>
          )}
        </Tabs.Screen>
      ))}
      <Tabs.Screen name="Timeline">
        {() => (
          <OnceSent booking={booking} hint="The Timeline starts when this booking reaches the server.">
            <TimelineTab booking={booking} />
          </OnceSent>
        )}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}

export function BookingDetailScreen({ route, navigation }) {
  const query = useBooking(route.params.id);
  const wide = useWide();
  const bookingNo = query.currentData?.bookingNo;
  const tab = TAB_NAMES.find((name) => name === route.params.tab);

  useEffect(() => {
    if (bookingNo) navigation.setOptions({ title: `Booking ${bookingNo}` });
  }, [navigation, bookingNo]);

  const page = (booking) => (
    <View style={styles.page}>
      <BookingHeading booking={booking} />
      <BookingTabs booking={booking} query={query} tab={tab} />
      {!wide && <BookingActions atFoot booking={booking} />}
    </View>
  );
  return <Loaded query={query}>{page}</Loaded>;
}

const tabBar = {
  lazy: true,
  // A tap would slide past tabs that are not drawn yet. A swipe still follows the finger.
  animationEnabled: false,
  tabBarActiveTintColor: palette.brandText,
  tabBarInactiveTintColor: palette.muted,
  tabBarIndicatorStyle: { backgroundColor: palette.brand },
  tabBarLabelStyle: typography.label,
  tabBarStyle: { backgroundColor: palette.card },
};

const scrollingTabBar = {
  ...tabBar,
  tabBarScrollEnabled: true,
  tabBarItemStyle: { width: 'auto', paddingHorizontal: space.ms },
};

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: palette.page } });
