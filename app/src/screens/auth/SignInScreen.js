import { signIn as credentials } from '#core/schemas/accounts.js';
import { FormikProvider } from 'formik';
import { useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button, EntryCard, Notice, PasswordField, Text, TextField } from '../../components';
import {
  canChooseServer,
  readServerAddress,
  saveServerAddress,
  serverAddress,
} from '../../config/serverAddress';
import { useForm } from '../../hooks';
import { signIn } from '../../store';
import { EmailField } from './fields';

const validate = ({ server }) => ({ server: canChooseServer() && readServerAddress(server).error });

export function SignInScreen() {
  const dispatch = useDispatch();
  const expiredFor = useSelector((state) => state.session.expiredFor);
  const passwordInput = useRef(null);
  const form = useForm({
    initialValues: { server: serverAddress(), email: expiredFor ?? '', password: '' },
    schema: credentials,
    validate,
    async onSubmit({ server, email, password }) {
      if (canChooseServer()) await saveServerAddress(readServerAddress(server).address);
      await dispatch(signIn({ email, password }));
    },
  });

  return (
    <EntryCard title="Sales Audit" subtitle="Every sale, from booking to the gate">
      <FormikProvider value={form}>
        {Boolean(expiredFor) && !form.status && (
          <Notice
            title="Your session has ended"
            message="Sign in again. Anything waiting to be sent is safe on this device."
          />
        )}
        {canChooseServer() && (
          <TextField
            name="server"
            label="Server address"
            placeholder="audit.example.com"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        <EmailField enterKeyHint="next" onSubmitEditing={() => passwordInput.current.focus()} />
        <PasswordField
          ref={passwordInput}
          name="password"
          label="Password"
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={form.submitForm}
        />
        {form.status && <Notice tone="danger" message={form.status.message} />}
        <Button label="Sign in" busy={form.isSubmitting} onPress={form.submitForm} />
        <Text variant="caption" tone="muted" align="center">
          Forgotten your password? Your administrator can reset it.
        </Text>
      </FormikProvider>
    </EntryCard>
  );
}
