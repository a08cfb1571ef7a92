import { addDays, formatDay, today } from '#core/days.js';
import { addMonths, firstDayOf, formatMonth, monthOf } from '#core/months.js';
import { countOf } from '#core/text.js';
import { useState } from 'react';
import { LeaveGuard, ListFilters, Notice, PagedList } from '../../components';
import { showError } from '../../utils';
import { useCarrySchemesMutation, useSchemesToCarryQuery } from './api';
import { CarriedScheme } from './CarriedScheme';
import { SCHEMES } from './lists';
import { showAdded } from './showAdded';

export function NextMonthScreen({ navigation }) {
  // This month is offered too, since a new circular often comes a few days late.
  const months = [0, 1].map((count) => addMonths(monthOf(today()), count));
  const [{ month }, setChoice] = useState({ month: months[1] });
  const [changes, setChanges] = useState({});
  const query = useSchemesToCarryQuery(month);
  const [carry, { isLoading, isSuccess }] = useCarrySchemesMutation();

  const { items, continuingCount } = query.currentData ?? {};
  const keptCount = items?.filter(({ id }) => !changes[id]?.leaveOut).length;
  const eve = formatDay(addDays(firstDayOf(month), -1));
  const goingOn = continuingCount
    ? ` No copy is needed of ${countOf(continuingCount, 'scheme')} with days left.`
    : '';

  async function save() {
    const { data, error } = await carry({ month, changes: Object.values(changes) });
    if (error) showError(error);
    else showAdded(navigation, SCHEMES, data.items);
  }

  const options = months.map((value) => ({ value, label: formatMonth(value) }));
  return (
    <>
      <PagedList
        query={query}
        items={items}
        filters={
          <ListFilters
            values={{ month }}
            onChange={setChoice}
            pills={{ name: 'month', label: 'Month', options }}
          />
        }
        header={
          items?.length > 0 && (
            <Notice
              message={`Copies of the schemes that end on ${eve}. Open one to change its amount or leave it out.${goingOn}`}
            />
          )
        }
        empty={{
          icon: 'event-repeat',
          title: 'Nothing to carry over',
          hint: `No scheme that ends on ${eve} is still to be renewed.${goingOn}`,
        }}
        add={
          keptCount > 0 && {
            icon: 'check',
            label: `Add ${countOf(keptCount, 'scheme')}`,
            busy: isLoading,
            onPress: save,
          }
        }
        renderItem={(scheme) => (
          <CarriedScheme
            scheme={scheme}
            change={changes[scheme.id]}
            onChange={(change) => setChanges({ ...changes, [scheme.id]: change })}
          />
        )}
      />
      <LeaveGuard when={Object.keys(changes).length > 0 && !isLoading && !isSuccess} />
    </>
  );
}
