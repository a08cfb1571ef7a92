import { memo, useLayoutEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

const isHandler = (name, value) => /^on[A-Z]/.test(name) && typeof value === 'function';

const sameValue = (a, b) =>
  a === b ||
  (Array.isArray(a) &&
    Array.isArray(b) &&
    a.length === b.length &&
    a.every((each, at) => shallowEqual(each, b[at])));

const sameProps = (a, b) => Object.keys({ ...a, ...b }).every((name) => sameValue(a[name], b[name]));

function createRelay() {
  const handlers = {};
  let latest;
  return {
    pointAt: (props) => void (latest = props),
    handler: (name) => (handlers[name] ??= (...args) => latest[name]?.(...args)),
  };
}

/**
 * Like `memo`, but a new `on…` function or an equal list of options is no reason to draw again.
 * Formik renders the whole form at each keystroke; with this, only the control that changed does any work.
 */
export function steady(Control) {
  const Memoised = memo(Control, sameProps);
  return function Steady(props) {
    const [relay] = useState(createRelay);
    useLayoutEffect(() => relay.pointAt(props));
    const relayed = { ...props };
    for (const name in props) if (isHandler(name, props[name])) relayed[name] = relay.handler(name);
    return <Memoised {...relayed} />;
  };
}
