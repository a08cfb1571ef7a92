import { limits } from '#core/limits.js';
import { getIn, useFormikContext } from 'formik';
import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { Divider, IconButton, Pill, Row, Stack, Text } from '../../../components';
import { newId } from '../../../utils';

const LINE_FIELDS = ['amount', 'approvedBy', 'proofRef', 'description', 'invoiceNo'];

function Line({ Fields, list, index, line, errors, setValues, setFieldValue, ...shown }) {
  const change = (changes) => setFieldValue(`${list}.${index}`, { ...line, ...changes });
  const input = (name) => ({
    value: line[name],
    error: errors[name],
    onChange: (value) => change({ [name]: value }),
  });
  const leaveOut = () =>
    setValues((values) => ({ ...values, [list]: values[list].filter(({ key }) => key !== line.key) }));
  return <Fields {...{ line, input, change, leaveOut }} {...shown} />;
}

// Formik's own fields all draw again at every keystroke. A line takes plain props, so only the edited one does.
const SteadyLine = memo(Line, (before, after) =>
  Object.keys({ ...before, ...after }).every((name) => shallowEqual(before[name], after[name])),
);

/**
 * Draws `Fields` for each line of a list, with `title`, `input(name)`, `change`, `leaveOut`
 * and what `propsOf(line, place)` gives, where `place` counts from 0 among the lines of one kind.
 */
export function LineList({ list, Fields, titleOf, propsOf }) {
  const { values, errors, submitCount, setValues, setFieldValue } = useFormikContext();
  const shownErrors = submitCount > 0 ? errors : {};

  return values[list].map((line, index, lines) => {
    const place = lines.slice(0, index).filter(({ kind }) => kind === line.kind).length;
    const errorOf = (name) => [name, getIn(shownErrors, [list, index, name])];
    return (
      <SteadyLine
        key={line.key}
        title={place === 0 ? titleOf(line.kind) : `${titleOf(line.kind)} ${place + 1}`}
        errors={Object.fromEntries(LINE_FIELDS.map(errorOf))}
        {...{ Fields, list, index, line, setValues, setFieldValue }}
        {...propsOf(line, place)}
      />
    );
  });
}

export function LineFrame({ title, onLeaveOut, children }) {
  return (
    <Stack gap="sm" role="group" aria-label={title}>
      <Divider />
      <Row spread>
        <Text variant="strong">{title}</Text>
        <IconButton icon="close" label={`Leave out ${title}`} onPress={onLeaveOut} />
      </Row>
      {children}
    </Stack>
  );
}

/** One tap adds a line of its kind. */
export function AddLine({ list, options, startOf }) {
  const { values, setFieldValue } = useFormikContext();
  if (values[list].length >= limits.linesPerList) return null;
  const add = (kind) =>
    setFieldValue(list, [...values[list], { key: newId(), kind, amount: '', ...startOf?.(kind) }]);
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {options.map(({ value, label }) => (
        <Pill key={value} role="button" icon="add" label={label} onPress={() => add(value)} />
      ))}
    </Row>
  );
}
