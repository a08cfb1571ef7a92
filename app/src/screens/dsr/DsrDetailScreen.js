import { Loaded, Screen } from '../../components';
import { useCan } from '../../hooks';
import { useDsrQuery } from './api';
import { ConfirmDsr } from './confirm/ConfirmDsr';
import { ReviewDsr } from './review/ReviewDsr';

/** A draft opens for confirming, and anything else for review. */
export function DsrDetailScreen({ route }) {
  const query = useDsrQuery(route.params.id);
  const canRecord = useCan('record');
  const dsr = query.currentData;

  if (!dsr) {
    return (
      <Screen query={query}>
        <Loaded query={query} />
      </Screen>
    );
  }
  if (dsr.status === 'draft' && canRecord) return <ConfirmDsr key={dsr.readingId} dsr={dsr} query={query} />;
  return <ReviewDsr dsr={dsr} query={query} />;
}
