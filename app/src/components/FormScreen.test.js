import { fireEvent } from '@testing-library/react-native';
import { useForm } from '../hooks';
import { fill, press, renderScreen, screen, waitFor } from '../testing';
import { asField, FormScreen, Input } from '.';

const NAMES = Array.from({ length: 30 }, (_, index) => `line${index}`);
const drawn = jest.fn();
const save = jest.fn();

const CountedField = asField((props) => {
  drawn(props.label);
  return <Input {...props} />;
});

function LongForm() {
  const form = useForm({
    initialValues: Object.fromEntries(NAMES.map((name) => [name, ''])),
    validate: ({ line0 }) => ({ line0: !line0 && 'Fill the first line' }),
    draftKey: 'long',
    onSubmit: save,
  });
  return (
    <FormScreen form={form}>
      {NAMES.map((name) => (
        <CountedField key={name} name={name} label={name} onChange={() => {}} />
      ))}
    </FormScreen>
  );
}

async function draftAfterRestart() {
  await screen.unmountAsync();
  await renderScreen(LongForm, { restart: true });
  return screen.getByLabelText('line0').props.value;
}

beforeEach(async () => {
  save.mockReset();
  await renderScreen(LongForm);
  drawn.mockClear();
});

test('a keystroke draws only its own field', async () => {
  await fill('line7', 'a');
  expect(new Set(drawn.mock.calls.flat())).toEqual(new Set(['line7']));
});

test('an error stops the save, and goes as soon as it is put right', async () => {
  await press('Save');
  await screen.findByText('Fill the first line');
  expect(save).not.toHaveBeenCalled();

  await fill('line0', 'Typed');
  expect(screen.queryByText('Fill the first line')).toBeNull();
});

test.each([
  ['Keep as draft', 'Typed'],
  ['Discard', ''],
])('leaving with "%s" leaves "%s" for next time', async (choice, left) => {
  await fill('line0', 'Typed');
  await press('Cancel');
  await press(choice);
  expect(await draftAfterRestart()).toBe(left);
});

test('a refused form keeps its draft', async () => {
  save.mockRejectedValue({ message: 'Not accepted', fields: { line0: 'Already used' } });
  await fill('line0', 'Typed');
  await press('Save');
  await screen.findByText('Already used');
  expect(await draftAfterRestart()).toBe('Typed');
});

test('a form that was being sent when the app closed is not offered a second time', async () => {
  save.mockReturnValue(new Promise(() => {}));
  await fill('line0', 'Typed');
  fireEvent.press(screen.getByText('Save'));
  await waitFor(() => expect(save).toHaveBeenCalled());
  expect(await draftAfterRestart()).toBe('');
});
