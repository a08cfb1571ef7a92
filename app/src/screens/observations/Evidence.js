import { formatInstant } from '#core/days.js';
import { labelOf } from '#core/labels.js';
import { formatRupees } from '#core/money.js';
import { bookingTabOf } from '#core/observations.js';
import { useNavigation } from '@react-navigation/native';
import { LinkRow } from '../../components';
import { useTimeZone } from '../../hooks';
import { dotted, withoutBlanks } from '../../utils';
import { recordTitle } from './wording';

function linksOf(observation, timeZone) {
  const { rule, dsrId, bookingId, bookingNo, model, variant, gatePassId, violationId, linked } = observation;
  const tab = bookingTabOf(rule);
  return [
    dsrId && {
      icon: 'description',
      title: recordTitle(observation),
      subtitle: 'The photo, beside the system’s values',
      to: ['DsrDetail', { id: dsrId }],
    },
    bookingNo && {
      icon: 'directions-car',
      title: tab ? `${tab} of ${bookingNo}` : `Booking ${bookingNo}`,
      subtitle: `${model} ${variant}`,
      to: ['BookingDetail', withoutBlanks({ id: bookingId, tab })],
    },
    gatePassId && { icon: 'logout', title: 'Gate pass', to: ['GatePassDetail', { id: gatePassId }] },
    violationId && {
      icon: 'gavel',
      title: 'Violation',
      subtitle: 'Made from this observation',
      to: ['ViolationDetail', { id: violationId }],
    },
    ...linked.map(({ id, status, amount, createdAt }) => ({
      icon: 'link',
      title: createdAt < observation.createdAt ? 'Earlier observation' : 'Later observation',
      subtitle: dotted(
        labelOf(status),
        amount && formatRupees(amount),
        formatInstant(createdAt, timeZone, 'D MMM YYYY'),
      ),
      to: ['ObservationDetail', { id }],
    })),
  ].filter(Boolean);
}

/** One tap to each record behind an observation. */
export function Evidence({ observation }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone(observation.outletId);
  return linksOf(observation, timeZone).map(({ to: [screen, params], ...row }) => (
    <LinkRow key={params.id} {...row} onPress={() => navigation.push(screen, params)} />
  ));
}
