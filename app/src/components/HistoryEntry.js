import { sizes } from '../constants/tokens';
import { dotted } from '../utils';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const isSet = (value) => value !== undefined && value !== null && value !== '';

export function Change({ label, before, after }) {
  return (
    <Stack gap="xs">
      {Boolean(label) && (
        <Text variant="overline" tone="muted">
          {label}
        </Text>
      )}
      <Row wrap>
        {isSet(before) && (
          <>
            <Text variant="label" tone="danger" accessibilityHint="old value">
              {String(before)}
            </Text>
            <Icon name="arrow-forward" size={sizes.iconSmall} />
          </>
        )}
        <Text variant="label" tone="success" accessibilityHint="new value">
          {isSet(after) ? String(after) : '—'}
        </Text>
      </Row>
    </Stack>
  );
}

export function HistoryEntry({ title, who, when, note, changes = [], icon = 'history' }) {
  return (
    <Card>
      <Row align="flex-start">
        <Icon name={icon} tone="brand" />
        <Stack gap="xs" grow>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" tone="muted">
            {dotted(who, when)}
          </Text>
        </Stack>
      </Row>
      {Boolean(note) && <Text variant="small">{note}</Text>}
      {changes.map((change, index) => (
        <Change key={index} {...change} />
      ))}
    </Card>
  );
}
