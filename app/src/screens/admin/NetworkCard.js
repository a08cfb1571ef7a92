import { networkChange } from '#core/schemas/network.js';
import { useState } from 'react';
import { Button, Card, FormDialog, Row, Stack, Text, TextField } from '../../components';
import { useNetworkQuery, useRenameNetworkMutation } from './api';

export function NetworkCard() {
  const { data: network } = useNetworkQuery();
  const [rename] = useRenameNetworkMutation();
  const [renaming, setRenaming] = useState(false);
  if (!network) return null;
  return (
    <Card edge="neutral">
      <Row spread>
        <Stack gap="xs" grow>
          <Text variant="overline" tone="muted">
            Network
          </Text>
          <Text variant="heading">{network.name}</Text>
        </Stack>
        <Button compact variant="text" label="Rename" onPress={() => setRenaming(true)} />
      </Row>
      <FormDialog
        visible={renaming}
        title="Rename the network"
        initialValues={{ name: network.name }}
        schema={networkChange}
        onSubmit={(body) => rename(body).unwrap()}
        onClose={() => setRenaming(false)}
      >
        <TextField name="name" label="Network name" autoFocus />
      </FormDialog>
    </Card>
  );
}
