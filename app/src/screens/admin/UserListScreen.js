import { ROLES } from '#core/access.js';
import { labelOf } from '#core/labels.js';
import { matchKey } from '#core/text.js';
import { ListFilters, PagedList, RecordCard, StatusPill } from '../../components';
import { useFilters, useOutlets } from '../../hooks';
import { allOr } from '../../utils';
import { useEveryUserQuery } from './api';
import { outletsText } from './wording';

const matches = (user, { q = '', role, outletId }) =>
  (!role || user.role === role) &&
  (!outletId || user.outletIds.includes(outletId)) &&
  [user.name, user.email].some((text) => matchKey(text).includes(matchKey(q)));

export function UserListScreen({ navigation }) {
  const [filters, setFilters] = useFilters();
  const query = useEveryUserQuery();
  const outlets = useOutlets();

  const bar = (
    <ListFilters
      search="Name or e-mail"
      values={filters}
      onChange={setFilters}
      pills={{ name: 'role', options: allOr(ROLES) }}
      filters={[outlets.filter]}
    />
  );
  return (
    <PagedList
      query={query}
      items={query.currentData?.filter((user) => matches(user, filters))}
      filters={bar}
      empty={{ icon: 'person-search', title: 'No users match', hint: 'Change the search or the filters.' }}
      add={{ label: 'Add user', onPress: () => navigation.navigate('NewUser') }}
      renderItem={(user) => (
        <RecordCard
          title={user.name}
          subtitle={labelOf(user.role)}
          pill={
            user.active ? (
              <StatusPill code="active" tone="success" />
            ) : (
              <StatusPill code="deactivated" icon="block" />
            )
          }
          rows={[
            { icon: 'mail-outline', text: user.email },
            { icon: 'storefront', text: outletsText(user, outlets), lines: 2 },
          ]}
          onPress={() => navigation.navigate('UserDetail', { id: user.id })}
        />
      )}
    />
  );
}
