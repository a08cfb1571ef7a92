import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { Platform } from 'react-native';
import { palette } from '../../constants/tokens';
import { Button, IconButton } from '../Button';
import { Sheet } from '../Sheet';
import { inWords, MODES } from './dateModes';
import { Opener } from './Field';

/** The system's own chooser. Values are plain `YYYY-MM-DD` or `HH:mm` texts, with no time zone. */
export function DateControl({ mode, label, value, onChange, min, max, optional, error, disabled }) {
  const { stored, icon, display } = MODES[mode];
  const [choosing, setChoosing] = useState(null);
  const toDate = (text) => (text ? moment(text, stored).toDate() : undefined);
  const limits = { mode, minimumDate: toDate(min), maximumDate: toDate(max) };

  function choose(date) {
    setChoosing(null);
    onChange(moment(date).format(stored));
  }
  function open() {
    const start = toDate(value) ?? new Date();
    if (Platform.OS === 'ios') setChoosing(start);
    else DateTimePickerAndroid.open({ ...limits, value: start, onValueChange: (_, date) => choose(date) });
  }

  const clear =
    optional && value ? (
      <IconButton icon="close" label={`Clear ${label}`} onPress={() => onChange('')} />
    ) : null;
  return (
    <>
      <Opener
        {...{ label, icon, error, disabled }}
        text={inWords(mode, value)}
        placeholder={`Choose a ${mode}`}
        onPress={open}
        right={clear}
      />
      {choosing && (
        <Sheet
          visible
          title={label}
          onClose={() => setChoosing(null)}
          footer={<Button grow label="Done" onPress={() => choose(choosing)} />}
        >
          <DateTimePicker
            {...limits}
            value={choosing}
            display={display}
            themeVariant="light"
            accentColor={palette.brand}
            onValueChange={(_, date) => setChoosing(date)}
          />
        </Sheet>
      )}
    </>
  );
}
