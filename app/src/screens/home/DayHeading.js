import { formatDay, today } from '#core/days.js';
import { ChoiceInput, Row, Stack, Text } from '../../components';
import { useOutlets, useWide } from '../../hooks';

/** Today's date, with the outlet's name or, for those with several, the outlet picker. */
export function DayHeading({ outletId, onChoose }) {
  const { mine, options, byId } = useOutlets();
  const wide = useWide();
  const Frame = wide ? Row : Stack;
  const outlet = byId(outletId) ?? mine[0];
  return (
    <Frame gap="sm">
      <Stack gap="xs" grow={wide}>
        <Text variant="title">{formatDay(today(outlet?.timeZone), 'dddd, D MMMM')}</Text>
        {mine.length === 1 && (
          <Text variant="small" tone="muted">
            {outlet.name}
          </Text>
        )}
      </Stack>
      {mine.length > 1 && (
        <ChoiceInput
          hideLabel
          grow={wide}
          label="Outlet"
          value={outletId ?? ''}
          options={[{ value: '', label: 'All outlets' }, ...options]}
          onChange={(id) => onChoose(id || undefined)}
        />
      )}
    </Frame>
  );
}
