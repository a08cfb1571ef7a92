import { labelOf } from '#core/labels.js';
import { passwordChange } from '#core/schemas/accounts.js';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  Avatar,
  Button,
  Card,
  FormDialog,
  IconRow,
  PasswordField,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components';
import { serverAddress } from '../../config/serverAddress';
import { sizes } from '../../constants/tokens';
import { useOutlets, useUser } from '../../hooks';
import { startSession } from '../../store';
import { showToast } from '../../utils';
import { outletsText } from '../admin/wording';
import { useOwnPasswordMutation } from './api';
import { NewPasswordField } from './fields';

export function AccountScreen() {
  const dispatch = useDispatch();
  const user = useUser();
  const outlets = useOutlets();
  const [setOwnPassword] = useOwnPasswordMutation();
  const [changing, setChanging] = useState(false);

  async function save(body) {
    await dispatch(startSession(await setOwnPassword(body).unwrap()));
    showToast('Password changed');
  }

  return (
    <Screen width="form">
      <Card>
        <Row gap="ms">
          <Avatar name={user.name} size={sizes.touch} />
          <Stack gap="xs" grow>
            <Text variant="heading">{user.name}</Text>
            <Text variant="small" tone="muted">
              {labelOf(user.role)}
            </Text>
          </Stack>
        </Row>
        <IconRow icon="mail-outline" text={user.email} />
        <IconRow icon="storefront" text={outletsText(user, outlets)} />
        <IconRow icon="dns" text={serverAddress()} />
        <Button
          variant="outline"
          icon="lock-outline"
          label="Change password"
          onPress={() => setChanging(true)}
        />
      </Card>
      <FormDialog
        visible={changing}
        title="Change password"
        message="You stay signed in here, and are signed out on other devices."
        initialValues={{ currentPassword: '', password: '' }}
        schema={passwordChange}
        onSubmit={save}
        onClose={() => setChanging(false)}
      >
        <PasswordField
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
          autoFocus
        />
        <NewPasswordField />
      </FormDialog>
    </Screen>
  );
}
