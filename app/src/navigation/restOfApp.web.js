import { lazy } from 'react';

// A browser gets sign-in first, and the other screens while the password is being typed.
const load = () => import('./SignedIn');

export const SignedIn = lazy(load);

/** Also has the browser store the app's files. Where it will not (a private window), the app works online. */
export function fetchRestOfApp() {
  load()
    .then(() => navigator.serviceWorker.register('/app/service-worker.js', { scope: '/' }))
    .catch(() => {});
}
