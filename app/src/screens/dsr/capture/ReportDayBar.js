import { formatDay, today } from '#core/days.js';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../../../components';
import { palette, space } from '../../../constants/tokens';
import { useOutlets } from '../../../hooks';
import { ChangeDay } from '../ChangeDay';

/** Which outlet and day the photo is for. */
export function ReportDayBar({ day, onChange, disabled }) {
  const outlet = useOutlets().byId(day.outletId);
  const date = formatDay(day.reportDate, 'ddd, D MMM');
  return (
    <Row style={styles.bar}>
      <View style={styles.titles}>
        <Text variant="strong">{day.reportDate === today(outlet?.timeZone) ? `Today · ${date}` : date}</Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {day.outletId ? outlet?.name : 'No outlet chosen'}
        </Text>
      </View>
      <ChangeDay day={day} disabled={disabled} onChange={onChange} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: space.md, padding: space.xs, backgroundColor: palette.card },
  titles: { flex: 1 },
});
