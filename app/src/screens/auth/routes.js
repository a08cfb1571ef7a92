import { AccountScreen } from './AccountScreen';
import { FirstRunScreen } from './FirstRunScreen';
import { SignInScreen } from './SignInScreen';

export const routes = [
  { name: 'SignIn', title: 'Sign in', path: 'sign-in', component: SignInScreen, signedOut: true },
  { name: 'FirstRun', title: 'Set up', path: 'setup', component: FirstRunScreen, signedOut: true },
  {
    name: 'Account',
    title: 'My account',
    path: 'account',
    component: AccountScreen,
    drawer: { icon: 'account-circle', order: 99 },
  },
];
