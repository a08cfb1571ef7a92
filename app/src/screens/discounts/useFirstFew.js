import { useState } from 'react';
import { Button } from '../../components';

/** The first `count` of `items`, and a button that shows the rest. */
export function useFirstFew(items, count) {
  const [showsAll, setShowsAll] = useState(false);
  if (showsAll || items.length <= count) return [items, null];
  const more = (
    <Button compact variant="text" label={`Show all ${items.length}`} onPress={() => setShowsAll(true)} />
  );
  return [items.slice(0, count), more];
}
