import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { createFakeApi } from '../../../test/fakeApi/createFakeApi';
import { renderSignedIn } from '../../../test/support/renderSignedIn';
import { startApp } from '../../../test/support/startApp';
import { TimeZoneContext } from '../../hooks/useFormatters';
import {
  DateTimeField,
  FormScreen,
  NumberField,
  StepperField,
  TextField,
} from '..';

function TestForm({ defaultValues, onSubmit, children }) {
  const form = useForm({ defaultValues });
  return (
    <FormScreen
      form={form}
      schema="SummonsInput"
      title="Form"
      onSubmit={values => onSubmit(values)}
    >
      {children}
    </FormScreen>
  );
}

async function renderForm(defaultValues, field, views) {
  const onSubmit = jest.fn();
  await renderSignedIn(
    await startApp(createFakeApi(), 'control'),
    <NavigationContainer>
      <TestForm defaultValues={defaultValues} onSubmit={onSubmit}>
        {field}
      </TestForm>
    </NavigationContainer>,
    { views },
  );
  return onSubmit;
}

const press = name =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const enterText = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

const recipientField = (
  <TextField
    name="recipientName"
    label="Recipient"
    requiredMessage="Enter a name"
  />
);

test('a field that the schema requires blocks submission', async () => {
  const onSubmit = await renderForm({ recipientName: '' }, recipientField);

  await press('Save');

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a text field removes NUL and lone surrogates', async () => {
  const onSubmit = await renderForm({ recipientName: '' }, recipientField);

  enterText('Recipient', 'Zo\0é\uD83C 🏗');
  await press('Save');

  expect(onSubmit).toHaveBeenCalledWith({ recipientName: 'Zoé 🏗' });
});

test('a double tap submits once', async () => {
  const onSubmit = await renderForm({ recipientName: 'Jean' }, recipientField);
  const button = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('a number field keeps a trailing decimal comma while the user types', async () => {
  await renderForm(
    { surfaceM2: null },
    <NumberField name="surfaceM2" label="Surface" />,
  );

  enterText('Surface', '12,');

  expect(screen.getByLabelText('Surface')).toHaveDisplayValue('12,');
});

test('a stepper stops at the maximum of the schema', async () => {
  const onSubmit = await renderForm(
    { deadlineDays: 88 },
    <StepperField name="deadlineDays" label="Deadline" step={5} />,
  );

  await press('Increase Deadline');
  await press('Save');

  expect(onSubmit).toHaveBeenCalledWith({ deadlineDays: 90 });
});

test("a picked time is read in the organisation's time zone", async () => {
  const DatePicker = jest.fn(() => null);
  const onSubmit = await renderForm(
    { occurredAt: '2027-01-11T00:00:00.000Z' },
    <TimeZoneContext value="Asia/Tokyo">
      <DateTimeField name="occurredAt" label="When" />
    </TimeZoneContext>,
    { DatePicker },
  );

  await press('Time, 09:00');
  const [{ onConfirm }] = DatePicker.mock.lastCall;
  await act(async () => onConfirm(new Date(2027, 0, 11, 10, 30)));
  await press('Save');

  expect(onSubmit).toHaveBeenCalledWith({
    occurredAt: '2027-01-11T01:30:00.000Z',
  });
});
