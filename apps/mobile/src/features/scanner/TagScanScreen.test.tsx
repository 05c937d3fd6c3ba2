import { fireEvent, screen } from '@testing-library/react-native';

import { fillInput, pressLastControl } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

function openScanner(state) {
  return renderApp({
    arrange: (writer) => writer.create('animal', { tag: '0042', species: 'cattle', sex: 'male' }),
    route: { name: 'TagScan' },
    state,
  });
}

async function scanCode(text) {
  const camera = await screen.findByLabelText('Scanned code');
  await fireEvent(camera, 'submitEditing', { nativeEvent: { text } });
}

test('opens the animal that wears the tag', async () => {
  await openScanner();

  await scanCode('0042');

  expect(await screen.findByRole('heading', { name: '0042' })).toBeOnTheScreen();
});

test('offers to add an animal with an unknown tag', async () => {
  await openScanner();
  await scanCode('UZ777');
  await screen.findByText('UZ777 birkasi topilmadi');

  await pressLastControl('button', 'Hayvon qoʻshish');

  expect(await screen.findByDisplayValue('UZ777')).toBeOnTheScreen();
});

test('says that a web address is not a tag', async () => {
  await openScanner();

  await scanCode('https://example.com');

  expect(await screen.findByText('Bu kodda birka raqami yoʻq')).toBeOnTheScreen();
});

test('opens an animal by its typed tag while the camera is denied', async () => {
  await openScanner({ deniedPermissions: ['camera'] });
  await fillInput('Birka raqami', '42');

  await pressLastControl('button', 'Qidirish');

  expect(await screen.findByRole('heading', { name: '0042' })).toBeOnTheScreen();
});

test('shows the camera after a denied permission is granted', async () => {
  const { device } = await openScanner({ deniedPermissions: ['camera'] });
  await screen.findByText(/kameraga ruxsat/);
  device.state.deniedPermissions = [];

  await pressLastControl('button', /Qayta urin/);

  expect(await screen.findByLabelText('Scanned code')).toBeOnTheScreen();
});
