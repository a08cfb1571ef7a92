import { dayOf, formatInstant, instantAt } from '#core/days.js';
import { useState } from 'react';
import { Row, Stack } from '../Layout';
import { DateControl } from './DateControl';
import { asField, FieldFrame } from './Field';

// A browser reports each keystroke of a year: 0002, 0020, 0202.
const COMPLETE_DAY = /^[12]\d{3}-/;

export function DateInput(props) {
  return (
    <FieldFrame {...props}>
      <DateControl mode="date" {...props} />
    </FieldFrame>
  );
}

/** The value is an ISO instant, shown and entered as the time in `timeZone`; it is '' until both parts are set. */
function DateTimeInput({ value, onChange, timeZone, min, max, ...rest }) {
  const [partial, setPartial] = useState({ day: '', time: '' });
  const parts = value
    ? { day: dayOf(value, timeZone), time: formatInstant(value, timeZone, 'HH:mm') }
    : partial;

  function change(changes) {
    const { day, time } = { ...parts, ...changes };
    setPartial({ day, time });
    onChange(COMPLETE_DAY.test(day) && time ? instantAt(day, time, timeZone) : '');
  }
  return (
    <FieldFrame {...rest}>
      <Row>
        <Stack grow>
          <DateControl
            {...rest}
            mode="date"
            label={`${rest.label} date`}
            value={parts.day}
            min={min}
            max={max}
            onChange={(day) => change({ day })}
          />
        </Stack>
        <Stack grow>
          <DateControl
            {...rest}
            mode="time"
            label={`${rest.label} time`}
            value={parts.time}
            onChange={(time) => change({ time })}
          />
        </Stack>
      </Row>
    </FieldFrame>
  );
}

export const DateField = asField(DateInput);
export const DateTimeField = asField(DateTimeInput);
