import { today } from '#core/days.js';
import { isInForce } from '#core/rules/setUp.js';
import { countOf } from '#core/text.js';
import { showToast } from '../../utils';

function statusShowing(rows, day) {
  if (rows.every((row) => isInForce(row, day))) return 'in_force';
  return rows.every((row) => row.validFrom > day) ? 'upcoming' : '';
}

/** Goes back to the list, under the filter that shows the rows just added. */
export function showAdded(navigation, list, rows) {
  showToast(`${countOf(rows.length, list.noun)} added`);
  navigation.popTo(list.screens.list, { status: statusShowing(rows, today()) }, { merge: true });
}
