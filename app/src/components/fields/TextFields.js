import { formatRupees, parseMoney, toRupees } from '#core/money.js';
import { useState } from 'react';
import { IconButton } from '../Button';
import { Text } from '../Text';
import { asField, Input } from './Field';

function PasswordInput(props) {
  const [shown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={shown ? 'visibility-off' : 'visibility'}
      label={shown ? 'Hide password' : 'Show password'}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <Input secureTextEntry={!shown} autoCapitalize="none" autoCorrect={false} right={toggle} {...props} />
  );
}

/** The value is a number once the text reads as one, and otherwise the text itself, which no schema accepts. */
function ParsedInput({ read, show, value, onChange, onBlur, error, ...rest }) {
  const [typed, setTyped] = useState(null);
  const unread = typeof value === 'string' && value !== '';
  const settled = typeof value === 'number' ? show(value) : value;

  function change(text) {
    const next = text.trim() === '' ? '' : (read(text).value ?? text);
    setTyped({ text, value: next });
    onChange(next);
  }
  function blur() {
    setTyped(null);
    onBlur?.();
  }
  const text = typed && typed.value === value ? typed.text : settled;
  const problem = unread && (error || !typed) ? read(value).error : undefined;
  return <Input value={text} onChange={change} onBlur={blur} error={problem ?? error} {...rest} />;
}

function readRupees(text) {
  const { paise, problem } = parseMoney(text);
  return problem ? { error: problem } : { value: toRupees(paise) };
}
const rupeeDigits = (amount) => formatRupees(amount).replace('₹', '');

const readNumber = (text) =>
  /^\d+\.?\d*$/.test(text.trim()) ? { value: Number(text) } : { error: 'Enter a number' };

export function MoneyInput(props) {
  return (
    <ParsedInput
      read={readRupees}
      show={rupeeDigits}
      inputMode="decimal"
      left={<Text tone="muted">₹</Text>}
      {...props}
    />
  );
}

export function NumberInput({ decimal, ...rest }) {
  return (
    <ParsedInput read={readNumber} show={String} inputMode={decimal ? 'decimal' : 'numeric'} {...rest} />
  );
}

export const TextField = asField(Input);
export const PasswordField = asField(PasswordInput);
export const MoneyField = asField(MoneyInput);
export const NumberField = asField(NumberInput);
