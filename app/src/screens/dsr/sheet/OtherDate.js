import { formatDay } from '#core/days.js';
import { isConfident } from '#core/dsr.js';
import { sizes } from '../../../constants/tokens';
import { ActionStrip } from '../ActionStrip';
import { FieldCrop } from './FieldCrop';

/** The sheet's own date is not the report date. A doubtful date is shown as written, and never offered. */
export function OtherDate({ dsr, action, onShow }) {
  const sure = isConfident(dsr.reading, 'reportDate');
  const offered = sure && action;
  return (
    <ActionStrip
      tone="warning"
      icon="event-busy"
      message={
        sure ? `The sheet is dated ${formatDay(dsr.reading.reportDate)}.` : 'The sheet may be of another day.'
      }
      action={offered}
    >
      {!offered && <FieldCrop dsr={dsr} field="reportDate" height={sizes.touch} onPress={onShow} />}
    </ActionStrip>
  );
}
