import { formatDay, today } from '#core/days.js';
import { Notice } from '../../../components';
import { useTimeZone } from '../../../hooks';
import { showError } from '../../../utils';
import { ActionStrip } from '../ActionStrip';
import { useChangeDsrDateMutation, useReadDsrMutation } from '../api';
import { OtherDate } from '../sheet/OtherDate';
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

function Refiling({ dsr, onShow }) {
  const { reportDate } = dsr.reading;
  const [changeDate, { isLoading }] = useChangeDsrDateMutation();
  const hasCome = reportDate <= today(useTimeZone(dsr.outletId));
  const onPress = () => changeDate({ id: dsr.id, reportDate }).unwrap().catch(showError);
  return (
    <OtherDate
      dsr={dsr}
      action={hasCome && { label: 'Use that date', busy: isLoading, onPress }}
      onShow={onShow}
    />
  );
}

/** What the PC can still put right while the sheet is in hand. None of it stops a submission. */
export function DraftNotices({ dsr, onShow }) {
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
      {warnings.includes('date_mismatch') && <Refiling dsr={dsr} onShow={onShow} />}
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
