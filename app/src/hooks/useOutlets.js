import { useMemo } from 'react';
import { useAllOutletsQuery } from '../store/serverApi';
import { useUser } from './session';
import { useRemembered } from './useRemembered';

const optionOf = (outlet) => ({ value: outlet.id, label: outlet.name });

export function useOutlets() {
  const user = useUser();
  const { data } = useAllOutletsQuery(undefined, { refetchOnMountOrArgChange: false });
  return useMemo(() => {
    const all = data ?? [];
    const mine = user.role === 'admin' ? all : all.filter((outlet) => user.outletIds.includes(outlet.id));
    const byId = (id) => all.find((outlet) => outlet.id === id);
    const options = mine.map(optionOf);
    return {
      all,
      mine,
      byId,
      loaded: data !== undefined,
      nameOf: (id) => byId(id)?.name ?? '',
      options,
      filter: { name: 'outletId', label: 'Outlet', options },
      allOptions: all.map(optionOf),
    };
  }, [data, user]);
}

export const useTimeZone = (outletId) => useOutlets().byId(outletId)?.timeZone;

/** `outletId` is undefined for "all my outlets"; `defaultOutletId` is where a new record should start. */
export function useChosenOutlet() {
  const user = useUser();
  const [remembered, choose] = useRemembered('chosenOutlet');
  const outletId = user.role === 'admin' || user.outletIds.includes(remembered) ? remembered : undefined;
  const onlyOutletId = user.outletIds.length === 1 ? user.outletIds[0] : '';
  return { outletId, choose, defaultOutletId: outletId ?? onlyOutletId };
}
