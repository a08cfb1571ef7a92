import { formatDay } from '#core/days.js';
import { DSR_FIELDS } from '#core/dsr.js';
import { labelOf } from '#core/labels.js';
import { countOf } from '#core/text.js';
import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../../components';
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

  return fields.map((field) => {
    const [before, after] = [dsr.systemAtSubmission, dsr.system].map((values) =>
      figure(field, values[field]),
    );
    const moved = before !== after;
    return (
      <ActionStrip
        key={field}
        tone={moved ? 'warning' : 'neutral'}
        icon="update"
        message={`${countOf(changesTo(field).length, 'record')} changed after submission. ${labelOf(field)}: ${moved ? `was ${before}, now ${after}` : `still ${after}`}.`}
        action={{ label: 'Show', onPress: () => onOpenRecords(field) }}
      />
    );
  });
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
