import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { pressLastControl } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

async function pickFile(content) {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  const document = { name: 'poda.csv', sizeBytes: bytes.length, readBytes: async () => bytes };
  await renderApp({
    route: { name: 'HerdImport' },
    services: { documents: { pickDocument: async () => document } },
  });
  await pressLastControl('button', 'Faylni tanlash');
}

test('says how to save a file that is not UTF-8', async () => {
  await pickFile(Uint8Array.of(0xc1, 0xe8, 0xf0));

  expect(await screen.findByText(/CSV UTF-8/)).toBeOnTheScreen();
});

test('lists a bad row with its cause', async () => {
  await pickFile('Birka;Turi;Tugʻilgan sanasi\n1;sigir;31.02.2019');

  await pressLastControl('button', 'Davom etish');

  expect(await screen.findByText('2-qator')).toBeOnTheScreen();
  expect(screen.getByText('Bunday sana yoʻq: «31.02.2019»')).toBeOnTheScreen();
});

test('does not continue until an ambiguous date is answered', async () => {
  await pickFile('Birka;Turi;Tugʻilgan sanasi\n1;sigir;03/05/2022');

  expect(await screen.findByRole('button', { name: 'Davom etish' })).toBeDisabled();
});

test('reads dates in the order that the user chose', async () => {
  await pickFile('Birka;Turi;Tugʻilgan sanasi\n1;sigir;03/05/2022');
  await pressLastControl('radio', /5-mart/);

  await pressLastControl('button', 'Davom etish');

  expect(await screen.findByText('Sigir · 05.03.2022')).toBeOnTheScreen();
});

test('imports with a corrected column and a default species', async () => {
  await pickFile('Kod;Rang\nA7;qora');
  await pressLastControl('button', /^Birka raqami/);
  await pressLastControl('radio', /^Kod/);
  await pressLastControl('radio', 'Echki');
  await pressLastControl('button', 'Davom etish');

  await pressLastControl('button', 'Yuklash');
  await pressLastControl('button', 'Fermaga qaytish');

  expect(await screen.findByRole('button', { name: /^Hayvon.*: 1$/ })).toBeOnTheScreen();
});

test('goes back from the preview to the columns', async () => {
  await pickFile('Birka;Turi\n1;sigir');
  await pressLastControl('button', 'Davom etish');
  await screen.findByText('Natijani tekshiring');

  await pressLastControl('button', 'Orqaga');

  expect(await screen.findByText('Ustunlarni tekshiring')).toBeOnTheScreen();
});
