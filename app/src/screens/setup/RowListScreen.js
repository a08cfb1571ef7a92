import { DISCOUNT_KINDS } from '#core/sale.js';
import { useState } from 'react';
import { Button, Card, ListFilters, PagedList, Row } from '../../components';
import { useFilters, useOutlets } from '../../hooks';
import { optionsOf } from '../../utils';
import { useSetUpPagesInfiniteQuery } from './api';
import { PRICES, SCHEMES } from './lists';
import { RowActions } from './RowActions';
import { RowSummary } from './RowSummary';

const STATUSES = [...optionsOf(['in_force', 'upcoming']), { value: '', label: 'All' }];

export function RowListScreen({ list, navigation }) {
  const [filters, setFilters] = useFilters({ status: 'in_force' });
  const query = useSetUpPagesInfiniteQuery({ ...filters, list: list.name });
  const outlets = useOutlets();
  const [chosen, setChosen] = useState(null);
  const opener = (screen) => () => navigation.navigate(screen);

  const bar = (
    <ListFilters
      values={filters}
      onChange={setFilters}
      search={list.search}
      pills={{ name: 'status', options: STATUSES }}
      filters={[
        list === SCHEMES && { name: 'kind', label: 'Kind', options: optionsOf(DISCOUNT_KINDS) },
        list !== PRICES && outlets.filter,
      ]}
    />
  );
  const tools = list.screens.import && (
    <Row wrap>
      <Button
        compact
        variant="outline"
        icon="upload-file"
        label="Import"
        onPress={opener(list.screens.import)}
      />
      {list === SCHEMES && (
        <Button
          compact
          variant="outline"
          icon="event-repeat"
          label="Start next month"
          onPress={opener('NextMonth')}
        />
      )}
    </Row>
  );
  return (
    <>
      <PagedList
        query={query}
        filters={bar}
        header={tools}
        empty={{ icon: list.icon, title: `No ${list.name} here`, hint: list.purpose }}
        add={{ label: `Add ${list.noun}`, onPress: opener(list.screens.form) }}
        renderItem={(row) => (
          <Card onPress={row.status !== 'withdrawn' && (() => setChosen(row))}>
            <RowSummary list={list} row={row} />
          </Card>
        )}
      />
      {chosen && <RowActions list={list} row={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
