import { View } from 'react-native';
import { palette, space, typography } from '../../constants/tokens';
import { boxStyle } from './Field';

export function DateControl({ mode, label, value, onChange, onBlur, min, max, error, disabled }) {
  return (
    <View style={boxStyle({ error, disabled })}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value)}
        style={inputStyle}
        {...{ min, max, disabled, onBlur }}
      />
    </View>
  );
}

const inputStyle = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: `0 ${space.ms}px`,
  border: 0,
  outlineOffset: -2,
  background: 'none',
  color: palette.text,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};
