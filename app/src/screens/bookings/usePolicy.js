import { inPaise } from '#core/money.js';
import { useMemo } from 'react';
import { useOutletPolicyQuery } from './api';

/** The outlet's thresholds, schemes, approvers and prices in paise, as the rules take them, once known. */
export function usePolicy(outletId) {
  const { currentData } = useOutletPolicyQuery(outletId, { skip: !outletId });
  return useMemo(() => currentData && inPaise(currentData), [currentData]);
}
