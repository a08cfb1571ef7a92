import { formatDay, today } from '#core/days.js';
import { Notice } from '../../../components';
import { useOutlets } from '../../../hooks';
import { showError } from '../../../utils';
import { ActionStrip } from '../ActionStrip';
import { useChangeDsrDateMutation, useReadDsrMutation } from '../api';
import { photoProblems } from '../wording';

function NotRead({ dsr }) {
  const [read, { isLoading }] = useReadDsrMutation();
  const onPress = () => read({ id: dsr.id }).unwrap().catch(showError);
  return (
    <ActionStrip
      tone="warning"
      message={`${dsr.reading ? 'The sheet could not be read' : 'The sheet is not read yet'}. You can type its values.`}
      action={{ label: 'Read it now', busy: isLoading, onPress }}
    />
  );
}

function OtherDate({ dsr: { id, outletId, reading } }) {
  const [changeDate, { isLoading }] = useChangeDsrDateMutation();
  const hasCome = reading.reportDate <= today(useOutlets().byId(outletId)?.timeZone);
  const onPress = () => changeDate({ id, reportDate: reading.reportDate }).unwrap().catch(showError);
  return (
    <ActionStrip
      tone="warning"
      icon="event-busy"
      message={`The sheet seems to be dated ${formatDay(reading.reportDate)}.`}
      action={hasCome && { label: 'Use that date', busy: isLoading, onPress }}
    />
  );
}

/** What the PC can still put right while the sheet is in hand. None of it stops a submission. */
export function DraftNotices({ dsr }) {
  const { reading, warnings, samePhoto } = dsr;
  return (
    <>
      {(!reading || warnings.includes('read_failed')) && <NotRead dsr={dsr} />}
      {photoProblems(warnings).map(({ title, advice }) => (
        <Notice
          key={title}
          tone="warning"
          title={title}
          message={`${advice} Retake it, or carry on below.`}
        />
      ))}
      {warnings.includes('date_mismatch') && <OtherDate dsr={dsr} />}
      {samePhoto.length > 0 && (
        <Notice
          tone="warning"
          icon="content-copy"
          title={`This photo was already used for ${formatDay(samePhoto[0].reportDate)}`}
        />
      )}
    </>
  );
}
