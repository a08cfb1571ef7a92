import { useNavigation, useRoute } from '@react-navigation/native';
import { withoutBlanks } from '../utils/withoutBlanks';

/** A list's filters, held in its route so that tiles, links and reloads all set them. '' means any. */
export function useFilters(defaults = {}) {
  const navigation = useNavigation();
  const { params } = useRoute();
  return [withoutBlanks({ ...defaults, ...params }), (changes) => navigation.setParams(changes)];
}
