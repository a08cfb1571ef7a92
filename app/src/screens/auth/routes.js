import { SignInScreen } from './SignInScreen';

export const routes = [
  { name: 'SignIn', title: 'Sign in', path: 'sign-in', component: SignInScreen, signedOut: true },
];
