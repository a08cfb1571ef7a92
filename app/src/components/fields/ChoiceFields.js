import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import { palette, sizes, space, typography } from '../../constants/tokens';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { ChoiceSheet } from './ChoiceSheet';
import { asField, boxStyle, FieldFrame, Opener } from './Field';
import { Pills } from './Pills';

export function ChoiceInput({
  value,
  onChange,
  options,
  multiple,
  allowTyped,
  onSearch,
  valueLabel,
  placeholder = 'Choose',
  ...frame
}) {
  const [open, setOpen] = useState(false);
  const chosen = multiple ? (value ?? []) : [value ?? ''];
  const labelOf = (each) =>
    options.find((option) => option.value === each)?.label ?? (allowTyped ? each : valueLabel);
  const clearable = frame.optional && !multiple && value && !options.some((option) => option.value === '');

  function choose(picked) {
    if (multiple)
      return onChange(
        chosen.includes(picked) ? chosen.filter((each) => each !== picked) : [...chosen, picked],
      );
    setOpen(false);
    return onChange(picked);
  }
  return (
    <FieldFrame {...frame}>
      <Opener
        {...frame}
        icon="expand-more"
        text={chosen.map(labelOf).filter(Boolean).join(', ')}
        placeholder={placeholder}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={frame.label}
          options={clearable ? [{ value: '', label: 'None' }, ...options] : options}
          onChoose={choose}
          onClose={() => setOpen(false)}
          {...{ chosen, multiple, allowTyped, onSearch }}
        />
      )}
    </FieldFrame>
  );
}

/** The system's drop-down. On iOS that is a tall wheel, so a sheet stands in for it. */
function PickerInput(props) {
  if (Platform.OS === 'ios') return <ChoiceInput {...props} />;
  const { label, value, onChange, options, placeholder = 'Choose', optional, disabled } = props;
  const needsBlank = (optional || !value) && !options.some((option) => option.value === '');
  return (
    <FieldFrame {...props}>
      <View style={boxStyle(props)}>
        <Picker
          aria-label={label}
          accessibilityLabel={label}
          mode="dropdown"
          enabled={!disabled}
          selectedValue={value ?? ''}
          onValueChange={(next) => onChange(next)}
          style={styles.picker}
        >
          {needsBlank && <Picker.Item value="" label={placeholder} />}
          {options.map((option) => (
            <Picker.Item key={option.value} value={option.value} label={option.label} />
          ))}
        </Picker>
        {Platform.OS === 'web' && <Icon name="expand-more" size={sizes.iconLarge} style={styles.arrow} />}
      </View>
    </FieldFrame>
  );
}

export function PillInput(props) {
  return (
    <FieldFrame {...props}>
      <Pills {...props} />
    </FieldFrame>
  );
}

export function SwitchInput({ label, value, onChange, hint, error, disabled }) {
  return (
    <FieldFrame hint={hint} error={error}>
      <Row spread gap="md" style={styles.switchRow}>
        <Text onPress={() => !disabled && onChange(!value)} accessible={false} style={styles.switchLabel}>
          {label}
        </Text>
        <Switch
          aria-label={label}
          value={Boolean(value)}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ true: palette.brand, false: palette.inputBorder }}
          thumbColor={palette.card}
          activeThumbColor={palette.card}
        />
      </Row>
    </FieldFrame>
  );
}

export const ChoiceField = asField(ChoiceInput);
export const MultiChoiceField = (props) => <ChoiceField multiple {...props} />;
export const PickerField = asField(PickerInput);
export const PillField = asField(PillInput);
export const SwitchField = asField(SwitchInput);

const styles = StyleSheet.create({
  arrow: { position: 'absolute', right: space.ms, pointerEvents: 'none' },
  picker: {
    ...Platform.select({ web: { appearance: 'none', paddingLeft: space.xs } }),
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    marginHorizontal: space.sm,
    borderWidth: 0,
    backgroundColor: palette.transparent,
    color: palette.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  switchRow: { minHeight: sizes.touch },
  switchLabel: { flex: 1, paddingVertical: space.ms },
});
