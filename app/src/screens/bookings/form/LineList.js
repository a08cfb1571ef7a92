import { limits } from '#core/limits.js';
import { getIn, useFormikContext } from 'formik';
import { Divider, IconButton, Pill, Row, Stack, Text } from '../../../components';
import { steady } from '../../../components/steady';
import { newId } from '../../../utils';

const LINE_FIELDS = ['amount', 'approvedBy', 'proofRef', 'description', 'invoiceNo'];

// A line takes plain props and stays out of Formik's context, so a keystroke draws only the edited one.
const Line = steady(function Line({ Fields, line, errors, onChange, ...shown }) {
  const input = (name) => ({
    value: line[name],
    error: errors[LINE_FIELDS.indexOf(name)],
    onChange: (value) => onChange({ [name]: value }),
  });
  return <Fields {...{ line, input, onChange }} {...shown} />;
});

/**
 * Draws `Fields` for each line of a list, with `title`, `input(name)`, `onChange`, `onLeaveOut`
 * and what `propsOf(line, place)` gives, where `place` counts from 0 among the lines of one kind.
 */
export function LineList({ list, Fields, titleOf, propsOf }) {
  const { values, errors, submitCount, setFieldValue } = useFormikContext();
  const shownErrors = submitCount > 0 ? errors : {};

  return values[list].map((line, index, lines) => {
    const place = lines.slice(0, index).filter(({ kind }) => kind === line.kind).length;
    return (
      <Line
        key={line.key}
        title={place === 0 ? titleOf(line.kind) : `${titleOf(line.kind)} ${place + 1}`}
        errors={LINE_FIELDS.map((name) => getIn(shownErrors, [list, index, name]))}
        onChange={(changes) => setFieldValue(`${list}.${index}`, { ...line, ...changes })}
        onLeaveOut={() =>
          setFieldValue(
            list,
            lines.filter((other) => other !== line),
          )
        }
        {...{ Fields, line }}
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
