import { isDiscountRule } from '#core/observations.js';
import { useEffect } from 'react';
import { Button, Loaded } from '../../components';
import { ThreadScreen, useDecision } from '../../components/thread';
import { useCan } from '../../hooks';
import { dotted } from '../../utils';
import { observationPath, useObservationQuery } from './api';
import { ConvertDialog } from './ConvertDialog';
import { Evidence } from './Evidence';
import { NextObservation } from './NextObservation';
import { ObservationFacts } from './ObservationFacts';
import { ReopenDialog } from './ReopenDialog';
import { ResolveDialog } from './ResolveDialog';
import { recordTitle, ruleTitle } from './wording';

function Observation({ query, observation }) {
  const { id, rule, status, outletId, violationId } = observation;
  const canDecide = useCan('decide');
  const { dialog, opener, close } = useDecision();

  const facts = (
    <ObservationFacts observation={observation}>
      <Evidence observation={observation} />
      {canDecide && isDiscountRule(rule) && !violationId && (
        <Button
          compact
          variant="outline"
          icon="gavel"
          label="Convert to violation"
          onPress={opener('convert')}
        />
      )}
    </ObservationFacts>
  );
  const action =
    status === 'open' ? (
      <Button compact icon="check" label="Resolve" onPress={opener('resolve')} />
    ) : (
      <Button compact variant="outline" icon="lock-open" label="Reopen" onPress={opener('reopen')} />
    );

  return (
    <>
      <ThreadScreen
        query={query}
        path={observationPath(id)}
        outletId={outletId}
        about={`${ruleTitle(rule)}, ${recordTitle(observation)}`}
        facts={facts}
        banner={<NextObservation observation={observation} />}
        action={canDecide && action}
      />
      {dialog === 'resolve' && <ResolveDialog observation={observation} onClose={close} />}
      {dialog === 'reopen' && <ReopenDialog id={id} onClose={close} />}
      {dialog === 'convert' && <ConvertDialog id={id} onClose={close} />}
    </>
  );
}

export function ObservationDetailScreen({ route, navigation }) {
  const query = useObservationQuery(route.params.id);
  const bookingNo = query.currentData?.bookingNo;
  // On a phone the facts scroll away, and the header is all that says which sale the thread is about.
  useEffect(
    () => navigation.setOptions({ title: dotted('Observation', bookingNo) }),
    [navigation, bookingNo],
  );
  return (
    <Loaded query={query}>
      {(observation) => <Observation key={observation.id} query={query} observation={observation} />}
    </Loaded>
  );
}
