import { OBSERVATION_RULES, PRIORITIES } from '#core/observations.js';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, ListFilters, PagedList, Pills, Row, Sheet } from '../../components';
import { space } from '../../constants/tokens';
import { useCan, useOutlets, usePending } from '../../hooks';
import { optionsOf } from '../../utils';
import { useObservationPagesInfiniteQuery } from './api';
import { ObservationCard } from './ObservationCard';
import { useListFilters, useWorkList } from './useListFilters';
import { ruleTitle } from './wording';

const REFRESH_MS = 30_000;

const VIEWS = [
  { value: 'open', label: 'Open', empty: 'No open observations' },
  { value: 'waiting', label: 'Waiting on me', empty: 'Nothing is waiting on you' },
  { value: 'unread', label: 'Unread', empty: 'You have read everything' },
  { value: 'overdue', label: 'Overdue', empty: 'Nothing is overdue' },
  { value: 'resolved', label: 'Resolved', empty: 'Nothing has been resolved yet' },
  { value: 'all', label: 'All', empty: 'No observations yet' },
];

const ORDERS = [
  { value: 'priority', label: 'Priority first' },
  { value: 'oldest', label: 'Oldest first' },
  { value: 'newest', label: 'Newest first' },
  { value: 'amount', label: 'Largest amount first' },
];

const RULES = OBSERVATION_RULES.map((rule) => ({ value: rule, label: ruleTitle(rule) }));

function OrderButton({ order, onChange }) {
  const [open, setOpen] = useState(false);
  function choose(value) {
    setOpen(false);
    onChange({ order: value });
  }
  const label = ORDERS.find(({ value }) => value === order)?.label ?? 'Order';
  return (
    <>
      <Button compact variant="text" icon="sort" label={label} onPress={() => setOpen(true)} />
      <Sheet visible={open} title="Order" onClose={() => setOpen(false)}>
        <Pills label="Order" options={ORDERS} value={order} onChange={choose} />
      </Sheet>
    </>
  );
}

function emptyState(view, { q, priority, outletId, rule }) {
  if (q || priority || outletId || rule) {
    return {
      icon: 'search-off',
      title: 'No observations match',
      hint: 'Clear the search or a filter to see more.',
    };
  }
  const hint = 'The audit raises observations as sales, payments, DSRs and gate passes are saved.';
  return { icon: 'task-alt', title: VIEWS.find(({ value }) => value === view).empty, hint };
}

export function ObservationListScreen({ navigation }) {
  const { filters, view, change } = useListFilters();
  const query = useObservationPagesInfiniteQuery(filters, {
    pollingInterval: useIsFocused() ? REFRESH_MS : 0,
  });
  const [, setWorkList] = useWorkList();
  const outlets = useOutlets();
  const canReport = useCan('report');
  const canRecord = useCan('record');

  const bar = (
    <ListFilters
      values={{ ...filters, view }}
      onChange={change}
      search="Booking or customer"
      pills={{ name: 'view', options: VIEWS.filter(({ value }) => canRecord || value !== 'waiting') }}
      filters={[
        { name: 'priority', label: 'Priority', options: optionsOf(PRIORITIES) },
        outlets.filter,
        { name: 'rule', label: 'Rule', options: RULES },
      ]}
    />
  );
  const tools = (
    <Row spread style={styles.tools}>
      <OrderButton order={filters.order} onChange={change} />
      {canReport && (
        <Button
          compact
          variant="text"
          icon="insights"
          label="Summary"
          onPress={() => navigation.navigate('ObservationSummary')}
        />
      )}
    </Row>
  );
  return (
    <PagedList
      query={query}
      filters={bar}
      header={tools}
      pending={usePending({ kind: 'observation' })}
      empty={emptyState(view, filters)}
      renderItem={(observation) => (
        <ObservationCard observation={observation} onOpen={() => setWorkList(filters)} />
      )}
    />
  );
}

const styles = StyleSheet.create({ tools: { margin: -space.sm } });
