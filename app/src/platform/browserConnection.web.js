const EVENTS = ['online', 'offline'];

/** In Chromium netinfo hears only `navigator.connection`, which can stay silent when the link returns. */
export function onBrowserConnectionChange(listener) {
  EVENTS.forEach((name) => window.addEventListener(name, listener));
  return () => EVENTS.forEach((name) => window.removeEventListener(name, listener));
}
