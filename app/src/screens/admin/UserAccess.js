import { newUser } from '#core/schemas/accounts.js';
import { useState } from 'react';
import { Button, ConfirmDialog, FormDialog, Row, Section } from '../../components';
import { useUser } from '../../hooks';
import { showToast } from '../../utils';
import { NewPasswordField } from '../auth/fields';
import { useSaveUserMutation } from './api';

const passwordReset = newUser.pick({ password: true });

export function UserAccess({ user: { id, name, active } }) {
  const [saveUser] = useSaveUserMutation();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  const switchLabel = active ? 'Deactivate' : 'Reactivate';

  async function save(changes, done) {
    await saveUser({ id, ...changes }).unwrap();
    showToast(done);
  }

  // Either action would sign the admin out. Their own password is under My account.
  if (useUser().id === id) return null;
  return (
    <Section
      title="Sign-in"
      hint={active ? `${name} can sign in.` : `${name} is deactivated and cannot sign in.`}
    >
      <Row wrap>
        <Button
          compact
          variant="outline"
          icon="lock-reset"
          label="Reset password"
          onPress={() => setDialog('password')}
        />
        <Button
          compact
          variant="outline"
          icon={active ? 'block' : 'how-to-reg'}
          label={`${switchLabel} user`}
          onPress={() => setDialog('active')}
        />
      </Row>
      <FormDialog
        visible={dialog === 'password'}
        title="Reset password"
        message={`${name} is signed out on every device. Tell them the new password yourself.`}
        submitLabel="Reset"
        initialValues={{ password: '' }}
        schema={passwordReset}
        onSubmit={(body) => save(body, 'Password reset')}
        onClose={close}
      >
        <NewPasswordField autoFocus />
      </FormDialog>
      <ConfirmDialog
        visible={dialog === 'active'}
        title={`${switchLabel} ${name}?`}
        message={
          active
            ? 'They are signed out at once. Everything they recorded stays.'
            : 'They can sign in again with their password.'
        }
        confirmLabel={switchLabel}
        onConfirm={() => save({ active: !active }, active ? 'User deactivated' : 'User reactivated')}
        onClose={close}
      />
    </Section>
  );
}
