import { getPathFromState } from '@react-navigation/native';
import { currentPath } from '../platform/addressBar';

const BASE_PATH = 'app';
const prefixes = ['salesaudit://'];
const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export const signedInLinking = (routes) => ({
  prefixes,
  config: { path: BASE_PATH, screens: { Pages: { initialRouteName: 'Home', screens: pathsOf(routes) } } },
});

export const signedOutLinking = (routes) => ({
  prefixes,
  config: { path: BASE_PATH, screens: pathsOf(routes) },
  // Sign-in leaves the address alone, so that the page asked for opens afterwards.
  getPathFromState: (state, config) =>
    state.routes.at(-1).name === 'SignIn' ? currentPath() : getPathFromState(state, config),
});
