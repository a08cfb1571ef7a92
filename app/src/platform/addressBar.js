// A phone has no address bar: its server is chosen at sign-in.
export const fixedServerAddress = () => null;
export const currentPath = () => '/app/';
export const resetPath = () => {};
