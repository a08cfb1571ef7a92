import { PasswordField, TextField } from '../../components';

export const EmailField = (props) => (
  <TextField
    name="email"
    label="E-mail"
    inputMode="email"
    autoComplete="username"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);

export const NewPasswordField = (props) => (
  <PasswordField
    name="password"
    label="New password"
    hint="At least 10 characters"
    autoComplete="new-password"
    {...props}
  />
);
