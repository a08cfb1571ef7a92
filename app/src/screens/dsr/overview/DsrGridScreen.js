import { addDays, formatDay, today } from '#core/days.js';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Blank, Card, IconButton, Loaded, Row, Screen, Stack, StatusPill, Text } from '../../../components';
import { space, widths } from '../../../constants/tokens';
import { useCan, useFilters, useOutlets } from '../../../hooks';
import { useDsrGridQuery } from '../api';
import { DAY_LOOKS, DayCell } from './DayCell';

function OutletDays({ row, roomy, actionFor }) {
  const { outletName, missing, cells } = row;
  const Names = roomy ? Stack : Row;
  return (
    <Card style={[styles.outlet, roomy && styles.oneLine]}>
      <Names gap="xs" style={roomy ? styles.namesBeside : styles.namesAbove}>
        <Text variant="strong">{outletName}</Text>
        {missing > 0 ? (
          <StatusPill tone="danger" label={`${missing} missing`} />
        ) : (
          <StatusPill tone="success" label="None missing" />
        )}
      </Names>
      <Row grow={roomy} style={styles.days}>
        {cells.map((cell) => (
          <DayCell key={cell.day} outletName={outletName} cell={cell} onPress={actionFor(row, cell)} />
        ))}
      </Row>
    </Card>
  );
}

/** Outlets against days, so that a DSR that never came is as plain as one that did. */
export function DsrGridScreen({ navigation }) {
  const [{ to, outletId: onlyOutlet }, setFilters] = useFilters();
  const roomy = useWindowDimensions().width >= widths.page;
  const days = roomy ? 14 : 7;
  const query = useDsrGridQuery({ to, days, outletId: onlyOutlet });
  const canRecord = useCan('record');
  const now = today(useOutlets().mine[0]?.timeZone);
  const last = to ?? now;

  function move(count) {
    const next = addDays(last, count);
    setFilters({ to: next < now ? next : '' });
  }
  function actionFor({ outletId }, { day, status, dsrId }) {
    if (dsrId) return () => navigation.navigate('DsrDetail', { id: dsrId });
    if (!canRecord || status === 'not_expected') return undefined;
    return () => navigation.navigate('DsrCapture', { outletId, reportDate: day });
  }

  return (
    <Screen query={query}>
      <Row spread>
        <IconButton icon="chevron-left" label="Earlier days" onPress={() => move(-days)} />
        <Text variant="heading" align="center">
          {formatDay(addDays(last, 1 - days), 'D MMM')} – {formatDay(last)}
        </Text>
        <IconButton icon="chevron-right" label="Later days" disabled={!to} onPress={() => move(days)} />
      </Row>
      <Loaded query={query}>
        {({ items }) => (
          <Stack gap="sm">
            {items.length === 0 && (
              <Blank icon="storefront" title="No outlets yet" hint="Each outlet gets a row of days here." />
            )}
            {items.map((row) => (
              <OutletDays key={row.outletId} row={row} roomy={roomy} actionFor={actionFor} />
            ))}
          </Stack>
        )}
      </Loaded>
      <Row wrap>
        {Object.values(DAY_LOOKS).map((look) => (
          <StatusPill key={look.label} {...look} />
        ))}
      </Row>
      <Text variant="caption" tone="muted">
        A past day counts as missing until its DSR is submitted, and again if that is rejected.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  outlet: { gap: space.sm, padding: space.xs },
  oneLine: { flexDirection: 'row', alignItems: 'center', padding: space.ms },
  namesAbove: { justifyContent: 'space-between', paddingHorizontal: space.sm, paddingTop: space.sm },
  namesBeside: { width: '20%' },
  days: { gap: space.xs / 2 },
});
