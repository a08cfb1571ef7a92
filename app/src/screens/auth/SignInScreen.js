import { FormikProvider } from 'formik';
import { useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button, EntryCard, Notice, PasswordField, TextField } from '../../components';
import {
  canChooseServer,
  readServerAddress,
  saveServerAddress,
  serverAddress,
} from '../../config/serverAddress';
import { useForm } from '../../hooks';
import { signIn } from '../../store';

const validate = ({ server, email, password }) => ({
  server: canChooseServer() && readServerAddress(server).error,
  email: !email.trim() && 'Enter your e-mail address',
  password: !password && 'Enter your password',
});

export function SignInScreen() {
  const dispatch = useDispatch();
  const expiredFor = useSelector((state) => state.session.expiredFor);
  const passwordInput = useRef(null);
  const form = useForm({
    initialValues: { server: serverAddress(), email: expiredFor ?? '', password: '' },
    validate,
    async onSubmit({ server, email, password }) {
      if (canChooseServer()) await saveServerAddress(readServerAddress(server).address);
      await dispatch(signIn({ email: email.trim(), password }));
    },
  });
  const plainText = { autoCapitalize: 'none', autoCorrect: false };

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
            {...plainText}
          />
        )}
        <TextField
          name="email"
          label="E-mail"
          inputMode="email"
          autoComplete="username"
          enterKeyHint="next"
          onSubmitEditing={() => passwordInput.current.focus()}
          {...plainText}
        />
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
      </FormikProvider>
    </EntryCard>
  );
}
