import { labelOf } from '#core/labels.js';
import { getDrawerStatusFromState } from '@react-navigation/drawer';
import { CommonActions, DrawerActions } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { ConfirmDialog, Row, Stack, Text } from '../components';
import { Logo } from '../components/Logo';
import { palette, radius, sizes, space } from '../constants/tokens';
import { useCan, useOnline, usePending, useUser, useWide } from '../hooks';
import { endSession } from '../store';
import { useHomeCountsQuery } from '../store/serverApi';
import { MenuItem } from './MenuItem';

const isSetUp = (route) => route?.can === 'manage';

function SignOut({ unsent }) {
  const dispatch = useDispatch();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const signOut = () => dispatch(endSession());
  const warnings = [
    unsent > 0 && 'What has not been sent stays on this device, and goes when you next sign in here.',
    !online && 'You will need a connection to sign in again.',
  ].filter(Boolean);
  return (
    <View style={styles.foot}>
      <MenuItem
        icon="logout"
        label="Sign out"
        onPress={warnings.length > 0 ? () => setAsking(true) : signOut}
      />
      <ConfirmDialog
        visible={asking}
        title="Sign out?"
        message={warnings.join(' ')}
        confirmLabel="Sign out"
        onConfirm={signOut}
        onClose={() => setAsking(false)}
      />
    </View>
  );
}

export function SideMenu({ routes, state, navigation }) {
  const user = useUser();
  const { top, bottom } = useSafeAreaInsets();
  const shown = useWide() || getDrawerStatusFromState(state) === 'open';
  const total = useHomeCountsQuery().data?.total;
  const waiting = {
    DsrList: useCan('decide') && total?.dsrsPendingReview,
    ObservationList: total?.waitingOnMe,
    Outbox: usePending().length,
  };

  const entries = routes.filter((route) => route.drawer).sort((a, b) => a.drawer.order - b.drawer.order);
  const pages = state.routes[0].state?.routes ?? [];
  const opened = routes.find(({ name }) => name === (pages[1]?.name ?? 'Home'));
  const section = opened?.drawer ? opened : entries.find(({ area }) => area === opened?.area);

  // Home stays underneath each section, so that Back leads there before it leaves the app.
  function open(name) {
    const home = pages[0] ?? { name: 'Home' };
    const stack = name === 'Home' ? [home] : [home, { name }];
    navigation.dispatch(DrawerActions.closeDrawer());
    navigation.dispatch(
      CommonActions.reset({
        index: 0,
        routes: [{ key: state.routes[0].key, name: 'Pages', state: { routes: stack } }],
      }),
    );
  }

  return (
    <View
      role="navigation"
      aria-hidden={!shown}
      inert={!shown}
      style={[styles.menu, { paddingTop: top, paddingBottom: bottom }]}
    >
      <Stack gap="ms" style={styles.head}>
        <Row>
          <Logo onBrand size={sizes.touch} />
          <Text variant="title" tone="onDark">
            Sales Audit
          </Text>
        </Row>
        <Stack gap="xs">
          <Text variant="strong" tone="onDark" numberOfLines={2}>
            {user.name}
          </Text>
          <View style={styles.role}>
            <Text variant="tag" tone="brand">
              {labelOf(user.role)}
            </Text>
          </View>
        </Stack>
      </Stack>
      <ScrollView contentContainerStyle={styles.items}>
        {entries.map(({ name, title, drawer }, place) => (
          <Fragment key={name}>
            {isSetUp(entries[place]) !== isSetUp(entries[place - 1]) && <View style={styles.parting} />}
            <MenuItem
              icon={drawer.icon}
              label={drawer.label ?? title}
              count={waiting[name]}
              active={name === section?.name}
              onPress={() => open(name)}
            />
          </Fragment>
        ))}
      </ScrollView>
      <SignOut unsent={waiting.Outbox} />
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1, backgroundColor: palette.brandPressed },
  head: { padding: space.md, paddingLeft: space.lg, borderBottomWidth: 1, borderColor: palette.onBrandWash },
  role: {
    alignSelf: 'flex-start',
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    backgroundColor: palette.brandTint,
  },
  items: { padding: space.sm },
  parting: { margin: space.sm, borderTopWidth: 1, borderColor: palette.onBrandWash },
  foot: { padding: space.sm, borderTopWidth: 1, borderColor: palette.onBrandWash },
});
