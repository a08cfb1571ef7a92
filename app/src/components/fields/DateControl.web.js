import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space, typography } from '../../constants/tokens';
import { Text } from '../Text';
import { inWords } from './dateModes';
import { boxStyle } from './Field';

/** A browser may put the month first, so until the input has focus its date is written out over it. */
export function DateControl({ mode, label, value, onChange, onBlur, min, max, error, disabled }) {
  const [focused, setFocused] = useState(false);
  const written = mode === 'date' && !focused;
  function blur() {
    setFocused(false);
    onBlur?.();
  }
  return (
    <View style={boxStyle({ error, disabled, focused })}>
      {written && (
        <Text aria-hidden tone={value ? 'text' : 'muted'} numberOfLines={1} style={styles.written}>
          {inWords(mode, value) || 'Choose a date'}
        </Text>
      )}
      <input
        type={mode}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={blur}
        style={{ ...inputStyle, color: written ? palette.transparent : palette[value ? 'text' : 'muted'] }}
        {...{ min, max, disabled }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  written: { position: 'absolute', left: space.ms, pointerEvents: 'none' },
});

const inputStyle = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: `0 ${space.ms}px`,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};
