import { screen } from '@testing-library/react-native';

import { pressButton } from '../../testing/interactions';
import { renderComponent } from '../../testing/renderComponent';
import { Button, SelectSheet, useActionSheet, useConfirm, useToast } from '..';

const QUESTION = { title: 'Delete?', confirmLabel: 'Delete' };

function Trigger({ onPress }) {
  const overlays = { toast: useToast(), confirm: useConfirm(), chooseAction: useActionSheet() };
  return <Button label="Open" onPress={() => onPress(overlays)} />;
}

/** Calls `open` from a press, and returns its result without awaiting it. */
async function openOverlay(open) {
  const onPress = jest.fn(open);
  await renderComponent(<Trigger onPress={onPress} />);
  await pressButton('Open');
  return { result: onPress.mock.results[0].value };
}

test.each([
  ['Delete', true],
  ['Bekor qilish', false],
  ['Yopish', false],
])('pressing %j resolves a confirmation to %s', async (buttonName, expected) => {
  const { result } = await openOverlay(({ confirm }) => confirm(QUESTION));

  await pressButton(buttonName);

  expect(await result).toBe(expected);
});

test('a sheet hides the screen behind it from screen readers', async () => {
  await openOverlay(({ confirm }) => confirm(QUESTION));

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('an action sheet resolves to the chosen value', async () => {
  const actions = [{ value: 'edit', label: 'Edit' }];
  const { result } = await openOverlay(({ chooseAction }) => chooseAction({ title: '', actions }));

  await pressButton('Edit');

  expect(await result).toBe('edit');
});

test('undo runs once and closes the toast', async () => {
  const onUndo = jest.fn();
  await openOverlay(({ toast }) => toast.show('Deleted', { onUndo }));

  await pressButton('Qaytarish');

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

test('a failed undo is shown', async () => {
  const onUndo = jest.fn().mockRejectedValue({ reason: 'not_found' });
  await openOverlay(({ toast }) => toast.show('Deleted', { onUndo }));

  await pressButton('Qaytarish');

  expect(await screen.findByText(/Bu yozuv topilmadi/)).toBeOnTheScreen();
});

test('a select sheet gives options with object values distinct keys', async () => {
  const consoleError = jest.spyOn(console, 'error');
  const options = Array.from({ length: 9 }, (_, id) => ({ value: { id }, label: `Option ${id}` }));

  await renderComponent(
    <SelectSheet
      isOpen
      title="Options"
      options={options}
      onSelect={jest.fn()}
      onClose={jest.fn()}
    />,
  );

  expect(await screen.findAllByRole('radio')).toHaveLength(9);
  expect(consoleError).not.toHaveBeenCalled();
});
