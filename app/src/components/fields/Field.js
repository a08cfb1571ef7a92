import { getIn, useFormikContext } from 'formik';
import { useContext, useState } from 'react';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';
import { palette, radius, sizes, space, tones, typography } from '../../constants/tokens';
import { Icon } from '../Icon';
import { Stack } from '../Layout';
import { Notice } from '../Notice';
import { IconRow } from '../Rows';
import { steady } from '../steady';
import { Text } from '../Text';
import { ErrorSpots } from './errorSpots';

/** A field's value and the error to show: the form's own, or the server's until the value is changed. */
export function useFormField(name) {
  const { values, errors, touched, status, submitCount, setFieldValue, setFieldTouched } = useFormikContext();
  const value = getIn(values, name);
  const error = getIn(errors, name);
  const ownError = (getIn(touched, name) || submitCount > 0) && typeof error === 'string' ? error : undefined;
  const serverError = status && getIn(status.values, name) === value ? status.fields[name] : undefined;
  return {
    value,
    error: ownError ?? serverError,
    onChange: (next) => setFieldValue(name, next),
    onBlur: () => setFieldTouched(name, true),
  };
}

/** Makes a form field, which takes `name`, from an input that takes `value` and `onChange`. */
export function asField(Control) {
  const SteadyControl = steady(Control);
  return function FormField({ name, onChange, ...rest }) {
    const field = useFormField(name);
    function change(next) {
      field.onChange(next);
      onChange?.(next);
    }
    return <SteadyControl {...field} {...rest} onChange={change} />;
  };
}

const messagesIn = (errors) =>
  typeof errors === 'string' ? [errors] : Object.values(errors ?? {}).flatMap(messagesIn);

/** Why the last try to save failed. The field at fault may be scrolled out of sight. */
export function FormProblems() {
  const { status, errors, submitCount, isSubmitting } = useFormikContext();
  const count = submitCount > 0 ? messagesIn(errors).length : 0;
  const marked = count === 1 ? 'Check the field marked in red.' : `Check the ${count} fields marked in red.`;
  const message = count > 0 ? (errors.form ?? marked) : status?.message;
  return message && !isSubmitting ? <Notice tone="danger" message={message} /> : null;
}

export function FieldError({ error }) {
  const spots = useContext(ErrorSpots);
  if (!error) return null;
  function mark(view) {
    if (view) spots?.add(view);
    return () => spots?.delete(view);
  }
  return (
    <View ref={mark} collapsable={false} role="alert">
      <IconRow icon="error-outline" tone="danger" text={error} />
    </View>
  );
}

export function FieldFrame({ label, hideLabel, optional, hint, error, grow, children }) {
  return (
    <Stack gap="xs" grow={grow}>
      {Boolean(label) && !hideLabel && (
        <Text variant="label" tone="charcoal">
          {label}
          {optional && (
            <Text variant="small" tone="muted">
              {' '}
              (optional)
            </Text>
          )}
        </Text>
      )}
      {children}
      <FieldError error={error} />
      {Boolean(hint) && !error && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

export const boxStyle = ({ error, focused, tone, disabled }) => [
  styles.box,
  tone && { backgroundColor: tones[tone].tint, borderColor: tones[tone].solid },
  focused && styles.focused,
  error && styles.invalid,
  disabled && styles.disabled,
];

export function Input({
  label,
  hideLabel,
  optional,
  hint,
  error,
  grow,
  tone,
  disabled,
  left,
  right,
  value,
  onChange,
  onBlur,
  multiline,
  ...rest
}) {
  const [focused, setFocused] = useState(false);
  function blur() {
    setFocused(false);
    onBlur?.();
  }
  return (
    <FieldFrame {...{ label, hideLabel, optional, hint, error, grow }}>
      <View style={boxStyle({ error, focused, tone, disabled })}>
        {left && <View style={styles.left}>{left}</View>}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={String(value ?? '')}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={blur}
          editable={!disabled}
          multiline={multiline}
          placeholderTextColor={palette.muted}
          style={[styles.input, multiline && styles.multiline]}
          {...rest}
        />
        {right}
      </View>
    </FieldFrame>
  );
}

/** Looks like an input, and opens a chooser. */
export function Opener({ label, text, placeholder, icon, error, disabled, onPress, right }) {
  return (
    <View style={boxStyle({ error, disabled })}>
      {!text && (
        <Text aria-hidden tone="muted" numberOfLines={1} style={styles.placeholder}>
          {placeholder}
        </Text>
      )}
      <Pressable
        role="button"
        aria-label={text ? `${label}: ${text}` : label}
        disabled={disabled}
        onPress={onPress}
        style={({ pressed }) => [styles.opener, pressed && styles.disabled]}
      >
        <Text numberOfLines={2}>{text}</Text>
        <Icon name={icon} size={sizes.iconLarge} />
      </Pressable>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: palette.inputBorder,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.text, boxShadow: `0 0 0 1px ${palette.text}` },
  invalid: { borderColor: palette.brand },
  disabled: { backgroundColor: palette.page },
  left: { paddingLeft: space.ms, marginRight: -space.xs },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: space.ms,
    color: palette.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: sizes.input * 2,
    maxHeight: sizes.input * 4,
    paddingVertical: space.ms,
    textAlignVertical: 'top',
  },
  placeholder: { position: 'absolute', left: space.ms, right: sizes.touch },
  opener: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.ms,
    paddingVertical: space.xs,
  },
});
