export { default as SignedIn } from './SignedIn';

// An installed app is all on the phone already.
export const fetchRestOfApp = () => {};
