import { formatDay } from '#core/days.js';
import { useNavigation } from '@react-navigation/native';
import { Card, LinkRow } from '../../components';
import { usePending, useUser } from '../../hooks';
import { QUEUED, useFirstDsrsQuery } from './api';

const MOST_SHOWN = 3;

/** Asks for the drafts that wait on this user, such as a photo that was read once the signal came back. */
export function DraftsToConfirm() {
  const navigation = useNavigation();
  const user = useUser();
  const { data } = useFirstDsrsQuery({ status: 'draft' });
  const onTheirWay = usePending({ kind: QUEUED.submission }).map((item) => item.recordId);
  const isMine = (draft) => user.role === 'pc' || draft.createdBy === user.id;
  const drafts = data?.items.filter((draft) => isMine(draft) && !onTheirWay.includes(draft.id)) ?? [];

  return drafts.slice(0, MOST_SHOWN).map(({ id, reportDate, outletName }) => (
    <Card key={id} edge="warning">
      <LinkRow
        icon="fact-check"
        title={`Confirm the DSR for ${formatDay(reportDate, 'D MMM')}`}
        subtitle={`${outletName} · not submitted yet`}
        onPress={() => navigation.navigate('DsrDetail', { id })}
      />
    </Card>
  ));
}
