import { formatInstant } from '#core/days.js';
import { labelOf } from '#core/labels.js';
import { useState } from 'react';
import {
  HistoryEntry,
  itemsOf,
  KeyValue,
  PagedList,
  Pills,
  RecordCard,
  Sheet,
  StatusPill,
} from '../../../components';
import { useOutlets } from '../../../hooks';
import { dotted, optionsOf } from '../../../utils';
import { useBookingRevisionsInfiniteQuery, useBookingTimelineInfiniteQuery } from '../api';
import { accountOf, factsOf, titleOf } from './history';

const ICONS = {
  booking: 'directions-car',
  payment: 'payments',
  observation: 'flag',
  violation: 'gavel',
  gate_pass: 'logout',
  verification: 'photo-camera',
  verification_photo: 'photo-camera',
};

function EveryChange({ booking, place, header }) {
  const query = useBookingTimelineInfiniteQuery(booking.id);
  // Only the entry that raised an observation holds its rule.
  const raised = itemsOf(query)?.filter(({ after }) => after?.rule);
  const rules = new Map(raised?.map(({ entityId, after }) => [entityId, labelOf(after.rule)]));
  const card = (entry) => (
    <HistoryEntry
      icon={ICONS[entry.entity]}
      title={dotted(titleOf(entry), rules.get(entry.entityId))}
      who={entry.userName}
      when={formatInstant(entry.createdAt, place.timeZone)}
      {...accountOf(entry, place)}
    />
  );
  return <PagedList query={query} header={header} renderItem={card} />;
}

function Revisions({ booking, place, header }) {
  const [opened, setOpened] = useState();
  const card = (revision) => (
    <RecordCard
      title={`Revision ${revision.revision}`}
      subtitle={titleOf({ entity: 'booking', action: revision.action })}
      pill={revision.revision === booking.revision && <StatusPill tone="info" icon="check" label="Current" />}
      rows={[
        {
          icon: 'person-outline',
          text: dotted(revision.userName, formatInstant(revision.createdAt, place.timeZone)),
        },
        { icon: 'notes', text: revision.reason },
      ]}
      onPress={() => setOpened(revision)}
    />
  );
  return (
    <>
      <PagedList query={useBookingRevisionsInfiniteQuery(booking.id)} header={header} renderItem={card} />
      {opened && (
        <Sheet visible title={`Revision ${opened.revision}`} onClose={() => setOpened(undefined)}>
          {[...factsOf(opened.booking, place)].map(([label, value]) => (
            <KeyValue key={label} label={label} value={value} />
          ))}
        </Sheet>
      )}
    </>
  );
}

const VIEWS = { every_change: EveryChange, revisions: Revisions };

export function TimelineTab({ booking }) {
  const [view, setView] = useState('every_change');
  const { byId, nameOf } = useOutlets();
  const List = VIEWS[view];
  const header = (
    <Pills label="Show" options={optionsOf(Object.keys(VIEWS))} value={view} onChange={setView} />
  );
  return (
    <List booking={booking} place={{ timeZone: byId(booking.outletId)?.timeZone, nameOf }} header={header} />
  );
}
