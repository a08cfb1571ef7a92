import { addDays, today } from '#core/days.js';
import { dsrCapture } from '#core/schemas/dsr.js';
import { useState } from 'react';
import { Button, ChoiceField, DateField, FormDialog, Pills } from '../../components';
import { useOutlets } from '../../hooks';

const schema = dsrCapture.pick({ outletId: true, reportDate: true });

const recentDays = (now) => [
  { value: now, label: 'Today' },
  { value: addDays(now, -1), label: 'Yesterday' },
];

/** Changes a DSR's date, and its outlet unless that is fixed. It asks at once when the outlet is not known. */
export function ChangeDay({ day, fixedOutlet, disabled, onChange }) {
  const { options, byId } = useOutlets();
  const [open, setOpen] = useState(!day.outletId);
  const todayAt = (outletId) => today(byId(outletId)?.timeZone);
  const notFuture = ({ outletId, reportDate }) =>
    reportDate > todayAt(outletId) ? { reportDate: 'Report date cannot be in the future' } : {};

  return (
    <>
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
        initialValues={{ outletId: day.outletId, reportDate: day.reportDate }}
        schema={schema}
        validate={notFuture}
        onSubmit={onChange}
        onClose={() => setOpen(false)}
      >
        {({ values, setFieldValue }) => (
          <>
            {!fixedOutlet && options.length > 1 && (
              <ChoiceField name="outletId" label="Outlet" options={options} />
            )}
            <Pills
              label="Recent days"
              options={recentDays(todayAt(values.outletId))}
              value={values.reportDate}
              onChange={(chosen) => setFieldValue('reportDate', chosen)}
            />
            <DateField name="reportDate" label="Report date" max={todayAt(values.outletId)} />
          </>
        )}
      </FormDialog>
    </>
  );
}
