import { firstAdmin } from '#core/schemas/accounts.js';
import { FormikProvider } from 'formik';
import { useDispatch } from 'react-redux';
import { Button, EntryCard, FormProblems, TextField } from '../../components';
import { useForm } from '../../hooks';
import { resetPath } from '../../platform/addressBar';
import { startSession } from '../../store';
import { callServer } from '../../store/http';
import { EmailField, NewPasswordField } from './fields';

/** Opened by the one-time link that a new server prints. */
export function FirstRunScreen({ route, navigation }) {
  const dispatch = useDispatch();
  const code = route.params?.code ?? '';
  const form = useForm({
    initialValues: { code, networkName: '', name: '', email: '', password: '' },
    schema: firstAdmin,
    async onSubmit(body) {
      const { data } = await callServer({ method: 'POST', url: '/auth/setup', body });
      resetPath();
      await dispatch(startSession(data));
    },
  });

  function leave() {
    resetPath();
    navigation.replace('SignIn');
  }

  return (
    <EntryCard title="Set up Sales Audit" subtitle="Name your network and make its first administrator">
      <FormikProvider value={form}>
        {!code && (
          <TextField
            name="code"
            label="Set-up code"
            hint="The server prints it when it starts."
            autoCapitalize="none"
          />
        )}
        <TextField name="networkName" label="Network name" hint="Your dealer group" autoCapitalize="words" />
        <TextField name="name" label="Your name" autoComplete="name" autoCapitalize="words" />
        <EmailField />
        <NewPasswordField label="Password" onSubmitEditing={form.submitForm} />
        <FormProblems />
        <Button label="Finish set-up" busy={form.isSubmitting} onPress={form.submitForm} />
        <Button compact variant="text" label="Already set up? Sign in" onPress={leave} />
      </FormikProvider>
    </EntryCard>
  );
}
