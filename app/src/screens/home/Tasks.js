import { countOf } from '#core/text.js';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider, LinkRow } from '../../components';
import { space } from '../../constants/tokens';
import { useDsrTasks } from '../dsr/useDsrTasks';
import { useGatePassTasks } from '../gatepass/useGatePassTasks';

/** Whatever waits on this user, in one card. */
export function Tasks({ observationCount, onObservations }) {
  const observations = {
    id: 'observations',
    icon: 'mark-chat-unread',
    title: 'Waiting on you',
    subtitle: countOf(observationCount, 'observation'),
    onPress: onObservations,
  };
  const tasks = [...useDsrTasks(), ...useGatePassTasks(), ...(observationCount > 0 ? [observations] : [])];
  if (tasks.length === 0) return null;
  return (
    <Card edge="warning" style={styles.card}>
      {tasks.map(({ id, ...task }, place) => (
        <Fragment key={id}>
          {place > 0 && <Divider />}
          <LinkRow {...task} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm, paddingVertical: space.ms } });
