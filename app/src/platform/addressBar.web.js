export const fixedServerAddress = () => window.location.origin;
export const currentPath = () => window.location.pathname + window.location.search;
export const resetPath = () => window.history.replaceState(null, '', '/app/');
