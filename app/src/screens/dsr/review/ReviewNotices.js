import { formatDay } from '#core/days.js';
import { DSR_FIELDS } from '#core/dsr.js';
import { labelOf } from '#core/labels.js';
import { useNavigation } from '@react-navigation/native';
import { LinkRow, Notice } from '../../../components';
import { ActionStrip } from '../ActionStrip';
import { OtherDate } from '../sheet/OtherDate';
import { dayAndTime, figure, photoProblems } from '../wording';

function Decision({ dsr, timeZone }) {
  if (!dsr.reviewedAt) return null;
  const own = dsr.reviewedBy === dsr.submittedBy ? ', who also submitted it' : '';
  const title = `${labelOf(dsr.status)} by ${dsr.reviewedByName}${own}`;
  const when = dayAndTime(dsr.reviewedAt, timeZone);
  return dsr.status === 'rejected' ? (
    <Notice tone="danger" icon="cancel" title={title} message={`${dsr.rejectReason}\n${when}`} />
  ) : (
    <Notice tone="success" title={title} message={`System values as of ${when}`} />
  );
}

function ChangedRecords({ dsr, onOpenRecords }) {
  const changesTo = (field) => dsr.changesSinceSubmission.filter((record) => record.field === field);
  const fields = DSR_FIELDS.filter((field) => changesTo(field).length > 0);
  if (fields.length === 0) return null;

  function describe(field) {
    const [before, after] = [dsr.systemAtSubmission, dsr.system].map((values) =>
      figure(field, values[field]),
    );
    return `${labelOf(field)}: ${before === after ? `still ${after}` : `was ${before}, now ${after}`}`;
  }
  return (
    <Notice tone="warning" icon="update" title="Records changed after submission">
      {fields.map((field) => (
        <LinkRow key={field} title={describe(field)} onPress={() => onOpenRecords(field)} />
      ))}
    </Notice>
  );
}

/** The decision, and whatever should give a reviewer pause. */
export function ReviewNotices({ dsr, timeZone, onShow, onOpenRecords }) {
  const navigation = useNavigation();
  const { warnings, samePhoto } = dsr;
  return (
    <>
      <Decision dsr={dsr} timeZone={timeZone} />
      {warnings.includes('date_mismatch') && <OtherDate dsr={dsr} onShow={onShow} />}
      {samePhoto.length > 0 && (
        <ActionStrip
          tone="warning"
          icon="content-copy"
          message={`The same photo was used for ${formatDay(samePhoto[0].reportDate)}.`}
          action={{
            label: 'Open it',
            onPress: () => navigation.navigate('DsrDetail', { id: samePhoto[0].id }),
          }}
        />
      )}
      {photoProblems(warnings).map(({ title }) => (
        <Notice key={title} tone="warning" title={title} />
      ))}
      <ChangedRecords dsr={dsr} onOpenRecords={onOpenRecords} />
      {dsr.note && dsr.edited.length === 0 && (
        <Notice icon="notes" title={`Note from ${dsr.submittedByName}`} message={dsr.note} />
      )}
    </>
  );
}
