import { useState } from 'react';
import { Loaded, Screen } from '../../components';
import { useCan, useCorrection, usePending } from '../../hooks';
import { useGatePassQuery } from './api';
import { ConfirmGatePass } from './ConfirmGatePass';
import { MatchResult } from './MatchResult';

export function GatePassDetailScreen({ route, navigation }) {
  const query = useGatePassQuery(route.params.id);
  const [unsent] = usePending({ kind: 'gatePassConfirmation', recordId: route.params.id });
  const correction = useCorrection();
  const canRecord = useCan('record');
  // Once open, the form stays until it is done: its own write passes through the outbox, and may be refused.
  const [formIsOpen, setFormIsOpen] = useState(false);
  const awaitsConfirming = query.currentData?.matchStatus === null && !unsent && !query.isFetching;
  if (canRecord && !formIsOpen && (awaitsConfirming || correction?.error)) setFormIsOpen(true);

  async function closeForm(reply) {
    if (reply) await query.refetch();
    navigation.setParams({ correcting: undefined });
    setFormIsOpen(false);
  }

  function page(pass) {
    if (formIsOpen) return <ConfirmGatePass pass={pass} onDone={closeForm} />;
    const canCorrect = canRecord && pass.matchStatus === 'unmatched';
    return (
      <Screen width="form" query={query}>
        <MatchResult pass={pass} unsent={unsent} onCorrect={canCorrect && (() => setFormIsOpen(true))} />
      </Screen>
    );
  }
  return <Loaded query={query}>{page}</Loaded>;
}
