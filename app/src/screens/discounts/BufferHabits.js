import { LinkRow, Section, Stack, StatusPill } from '../../components';
import { shareOf } from './figures';
import { useFirstFew } from './useFirstFew';

export function BufferHabits({ approvers, onOpen }) {
  const habitual = approvers
    .filter(({ usesFullBuffer }) => usesFullBuffer)
    .sort((one, other) => other.fullBufferCount - one.fullBufferCount);
  const [shown, more] = useFirstFew(habitual, 3);
  if (habitual.length === 0) return null;
  return (
    <Section
      edge="warning"
      title="Full buffer on most cars"
      hint="Each sale may pass on its own, but the buffer has become a standing discount."
    >
      {shown.map(({ key, name, fullBufferCount, bookingCount }) => (
        <LinkRow
          key={key}
          title={name}
          subtitle={`${fullBufferCount} of ${bookingCount} cars that they approved`}
          right={
            <Stack>
              <StatusPill tone="warning" label={shareOf(fullBufferCount, bookingCount)} />
            </Stack>
          }
          onPress={() =>
            onOpen({ approver: name, kind: 'buffer', fullBuffer: 'true', figure: 'givenAmount' })
          }
        />
      ))}
      {more}
    </Section>
  );
}
