import { useState } from 'react';
import { useOnline } from '../../hooks';
import { showToast } from '../../utils';

/** Which decision's dialog is open. Decisions never queue, so none opens without a connection. */
export function useDecision() {
  const online = useOnline();
  const [dialog, setDialog] = useState(null);
  return {
    dialog,
    close: () => setDialog(null),
    opener: (name) => () =>
      online ? setDialog(name) : showToast('This needs a connection. You can still comment.', 'warning'),
  };
}
