import { formatDay, today } from '#core/days.js';
import { dsrCapture } from '#core/schemas/dsr.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ChoiceField, DateField, FormDialog, Row, Text } from '../../../components';
import { palette, space } from '../../../constants/tokens';
import { useOutlets } from '../../../hooks';

const schema = dsrCapture.pick({ outletId: true, reportDate: true });

/** Which outlet and day the photo is for. It asks at once when the outlet is not known. */
export function ReportDayBar({ day, onChange, disabled }) {
  const { options, byId } = useOutlets();
  const [open, setOpen] = useState(!day.outletId);
  const todayAt = (outletId) => today(byId(outletId)?.timeZone);
  const date = formatDay(day.reportDate, 'ddd, D MMM');
  const notFuture = ({ outletId, reportDate }) =>
    reportDate > todayAt(outletId) ? { reportDate: 'Report date cannot be in the future' } : {};

  return (
    <Row style={styles.bar}>
      <View style={styles.titles}>
        <Text variant="strong">{day.reportDate === todayAt(day.outletId) ? `Today · ${date}` : date}</Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {day.outletId ? byId(day.outletId)?.name : 'No outlet chosen'}
        </Text>
      </View>
      <Button
        compact
        variant="text"
        icon="edit-calendar"
        label="Change"
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      <FormDialog
        visible={open}
        title="Which DSR is this?"
        submitLabel="Done"
        initialValues={day}
        schema={schema}
        validate={notFuture}
        onSubmit={onChange}
        onClose={() => setOpen(false)}
      >
        {({ values }) => (
          <>
            {options.length > 1 && <ChoiceField name="outletId" label="Outlet" options={options} />}
            <DateField name="reportDate" label="Report date" max={todayAt(values.outletId)} />
          </>
        )}
      </FormDialog>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: space.md, padding: space.xs, backgroundColor: palette.card },
  titles: { flex: 1 },
});
