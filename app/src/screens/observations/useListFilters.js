import { useNavigation, useRoute } from '@react-navigation/native';
import { useRemembered } from '../../hooks';
import { withoutBlanks } from '../../utils';

const FIRST_FILTERS = { status: 'open', order: 'priority' };
const NO_VIEW = { status: '', waitingOnMe: '', unread: '', overdue: '' };

/** The row of pills. Each stands for some filters; the first that fits the current ones is shown as chosen. */
const VIEWS = {
  waiting: { status: 'open', waitingOnMe: 'true' },
  overdue: { status: 'open', overdue: 'true' },
  // A resolution is news too, so unread ones of any status show.
  unread: { unread: 'true' },
  open: { status: 'open' },
  resolved: { status: 'resolved' },
  all: {},
};

const viewOf = (filters) =>
  Object.keys(VIEWS).find((view) =>
    Object.entries(VIEWS[view]).every(([name, value]) => filters[name] === value),
  );

/** The filters of the list that an observation was opened from, which decide the next one to offer. */
export const useWorkList = () => useRemembered('observations/workList', FIRST_FILTERS);

/** The filters last chosen, unless a tile or link brings its own: its count must match the list. */
export function useListFilters() {
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  const [remembered, remember] = useRemembered('observations/filters', FIRST_FILTERS);
  const filters = withoutBlanks(
    Object.keys(params).length > 0 ? { order: remembered.order, ...params } : remembered,
  );

  function change({ view, ...changes }) {
    const next = { ...filters, ...(view && { ...NO_VIEW, ...VIEWS[view] }), ...changes };
    navigation.setParams(next);
    remember(withoutBlanks({ ...next, q: '' }));
  }
  return { filters, view: viewOf(filters), change };
}
