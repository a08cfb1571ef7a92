import { formatInstant } from '#core/days.js';
import { useState } from 'react';
import { HistoryEntry, KeyValue, PagedList, Pills, RecordCard, Sheet, StatusPill } from '../../../components';
import { useOutlets } from '../../../hooks';
import { optionsOf } from '../../../utils';
import { useBookingRevisionsInfiniteQuery, useBookingTimelineInfiniteQuery } from '../api';
import { dotted } from '../wording';
import { changesOf, factsOf, titleOf } from './history';

function EveryChange({ booking, place, header }) {
  const card = (entry) => (
    <HistoryEntry
      title={titleOf(entry)}
      who={entry.userName}
      when={formatInstant(entry.createdAt, place.timeZone)}
      note={entry.reason && `Reason: ${entry.reason}`}
      changes={changesOf(entry, place)}
    />
  );
  return <PagedList query={useBookingTimelineInfiniteQuery(booking.id)} header={header} renderItem={card} />;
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
