import { ROLES } from '#core/access.js';
import { newUser, userChange } from '#core/schemas/accounts.js';
import { useNavigation } from '@react-navigation/native';
import {
  asField,
  ChoiceInput,
  FormScreen,
  Loaded,
  MultiChoiceField,
  PillField,
  Section,
  TextField,
} from '../../components';
import { useForm, useOutlets } from '../../hooks';
import { optionsOf, showToast } from '../../utils';
import { EmailField, NewPasswordField } from '../auth/fields';
import { useSaveUserMutation, useUserRecordQuery } from './api';
import { UserAccess } from './UserAccess';
import { duties } from './wording';

const OneOutletField = asField(({ value, onChange, ...rest }) => (
  <ChoiceInput value={value[0]} onChange={(id) => onChange([id])} {...rest} />
));

function UserForm({ user: { id, name = '', email = '', role = 'pc', outletIds = [] } = {}, children }) {
  const navigation = useNavigation();
  const [saveUser] = useSaveUserMutation();
  const { allOptions } = useOutlets();

  const form = useForm({
    initialValues: { name, email, role, outletIds, password: '' },
    schema: id ? userChange : newUser,
    validate: (values) => ({
      outletIds: values.role !== 'admin' && values.outletIds.length === 0 && 'Choose an outlet',
    }),
    async onSubmit(body) {
      await saveUser({ ...body, id }).unwrap();
      showToast('User saved');
      navigation.popTo('UserList', undefined, { merge: true });
    },
  });
  const { values } = form;
  const outletField = {
    name: 'outletIds',
    options: allOptions,
    hint: allOptions.length === 0 && 'Add an outlet first, under Outlets.',
  };

  function changeRole(next) {
    const kept = { admin: [], pc: values.outletIds.slice(0, 1), tl: values.outletIds };
    form.setValues({ ...values, role: next, outletIds: kept[next] });
  }

  return (
    <FormScreen form={form}>
      <Section title="Person">
        <TextField name="name" label="Name" autoCapitalize="words" />
        <EmailField autoComplete="off" />
        {!id && <NewPasswordField label="Password" />}
      </Section>
      <Section title="Work">
        <PillField
          name="role"
          label="Role"
          options={optionsOf(ROLES)}
          hint={duties[values.role]}
          onChange={changeRole}
        />
        {values.role === 'pc' && <OneOutletField label="Outlet" {...outletField} />}
        {values.role === 'tl' && <MultiChoiceField label="Outlets" {...outletField} />}
      </Section>
      {children}
    </FormScreen>
  );
}

export const NewUserScreen = () => <UserForm />;

export function UserDetailScreen({ route }) {
  return (
    <Loaded query={useUserRecordQuery(route.params.id)}>
      {(user) => (
        <UserForm user={user}>
          <UserAccess user={user} />
        </UserForm>
      )}
    </Loaded>
  );
}
