import { formatDay, today } from '#core/days.js';
import { Notice } from '../../../components';
import { useOutlets } from '../../../hooks';
import { showError } from '../../../utils';
import { useChangeDsrDateMutation, useReadDsrMutation } from '../api';
import { photoProblems } from '../wording';

function NotRead({ dsr }) {
  const [read, { isLoading }] = useReadDsrMutation();
  const onPress = () => read({ id: dsr.id }).unwrap().catch(showError);
  return (
    <Notice
      tone="warning"
      title={dsr.reading ? 'The sheet could not be read' : 'The sheet has not been read yet'}
      message="Type the four values from the paper, or have it read now."
      action={{ label: 'Read the sheet', icon: 'document-scanner', busy: isLoading, onPress }}
    />
  );
}

function OtherDate({ dsr: { id, outletId, reportDate, reading } }) {
  const [changeDate, { isLoading }] = useChangeDsrDateMutation();
  const hasCome = reading.reportDate <= today(useOutlets().byId(outletId)?.timeZone);
  const written = formatDay(reading.reportDate);
  const onPress = () => changeDate({ id, reportDate: reading.reportDate }).unwrap().catch(showError);
  return (
    <Notice
      tone="warning"
      icon="event-busy"
      title={`The sheet seems to be dated ${written}`}
      message={`You are filing it under ${formatDay(reportDate)}.`}
      action={hasCome ? { label: `File under ${written}`, busy: isLoading, onPress } : undefined}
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
