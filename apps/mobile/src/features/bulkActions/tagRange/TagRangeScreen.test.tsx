import { screen } from '@testing-library/react-native';

import { fillInput, pressLastControl } from '../../../testing/interactions';
import { renderApp } from '../../../testing/renderApp';

async function fillRange(firstTag, lastTag) {
  await renderApp({
    arrange: (writer) => writer.create('animal', { tag: '0042', species: 'cattle', sex: 'male' }),
    route: { name: 'TagRange' },
  });
  await fillInput('Birinchi birka', firstTag);
  await fillInput('Oxirgi birka', lastTag);
  await pressLastControl('radio', 'Qoʻy');
  await pressLastControl('radio', 'Urgʻochi');
}

test('names a taken tag before saving', async () => {
  await fillRange('0001', '0500');

  expect(await screen.findByText(/band.*: 0042$/)).toBeOnTheScreen();
});

test('adds an animal for each free tag', async () => {
  await fillRange('0001', '0500');

  await pressLastControl('button', 'Saqlash');

  expect(await screen.findByText('499 bosh qoʻshildi')).toBeOnTheScreen();
});

test('refuses a range whose tags are all taken', async () => {
  await fillRange('0042', '0042');

  await pressLastControl('button', 'Saqlash');

  expect(await screen.findByText('Bu birkalarning hammasi band')).toBeOnTheScreen();
});
