import { screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod';

import { fieldSchemas } from '../../i18n';
import { pressButton } from '../../testing/interactions';
import { renderComponent } from '../../testing/renderComponent';
import { DateField, FormScreen, MoneyField, NumberField, SelectField, useZodForm } from '..';

const schema = z.object({
  weightKg: fieldSchemas.decimal({ min: 0.1, max: 2000 }),
  priceUzs: fieldSchemas.optionalMoney(),
  date: fieldSchemas.optionalDate(),
  groupId: z.string().nullable(),
});

const GROUPS = [{ value: 'dairy', label: 'Sogʻin' }];

function SampleForm({ onSubmit, defaults }) {
  const blankValues = { weightKg: '', priceUzs: '', date: null, groupId: null };
  const form = useZodForm(schema, { ...blankValues, ...defaults });
  return (
    <FormScreen title="Sample" form={form} onSubmit={onSubmit}>
      <NumberField control={form.control} name="weightKg" label="Weight" />
      <MoneyField control={form.control} name="priceUzs" label="Price" isOptional />
      <DateField control={form.control} name="date" label="Date" isOptional />
      <SelectField control={form.control} name="groupId" label="Group" options={GROUPS} />
    </FormScreen>
  );
}

async function renderForm({ onSubmit = jest.fn(), defaults = { weightKg: '420' } } = {}) {
  await renderComponent(<SampleForm onSubmit={onSubmit} defaults={defaults} />);
  return onSubmit;
}

test('submits parsed values', async () => {
  const onSubmit = await renderForm({ defaults: {} });

  await userEvent.paste(screen.getByLabelText('Weight'), '420,5');
  await pressButton('Saqlash');

  expect(onSubmit).toHaveBeenCalledWith({
    weightKg: 420.5,
    priceUzs: null,
    date: null,
    groupId: null,
  });
});

test('shows the error of an invalid field and submits nothing', async () => {
  const onSubmit = await renderForm({ defaults: { weightKg: '4o' } });

  await pressButton('Saqlash');

  expect(screen.getByRole('alert')).toHaveTextContent('Son kiriting, masalan 2,5');
  expect(onSubmit).not.toHaveBeenCalled();
});

test('shows a failed save and keeps the values', async () => {
  await renderForm({ onSubmit: jest.fn().mockRejectedValue({ reason: 'network' }) });

  await pressButton('Saqlash');

  expect(screen.getByRole('alert')).toHaveTextContent(/Saqlanmadi.*Aloqa yoʻq/);
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('420');
});

test('ignores a second press while saving', async () => {
  const onSubmit = await renderForm({ onSubmit: jest.fn(() => new Promise(() => {})) });

  await pressButton('Saqlash');
  await pressButton('Saqlash');

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('groups the digits of money after typing', async () => {
  await renderForm();

  await userEvent.type(screen.getByLabelText('Price'), '5100000');

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('5 100 000');
});

test('clears an optional date', async () => {
  const onSubmit = await renderForm({ defaults: { weightKg: '420', date: '2027-01-01' } });

  await pressButton('Tozalash: Date');
  await pressButton('Saqlash');

  expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ date: null }));
});

test('shows the option chosen in the sheet', async () => {
  await renderForm();

  await pressButton('Group');
  await userEvent.press(await screen.findByRole('radio', { name: 'Sogʻin' }));

  expect(screen.getByRole('button', { name: 'Group: Sogʻin' })).toBeOnTheScreen();
});
