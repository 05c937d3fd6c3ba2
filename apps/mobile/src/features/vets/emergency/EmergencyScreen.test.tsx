import { screen } from '@testing-library/react-native';

import { upsertRows, vetContacts, vets } from '../../../database';
import { fillInput, pressLastControl } from '../../../testing/interactions';
import { renderApp } from '../../../testing/renderApp';
import { buildVetRow } from '../../../testing/vetFactories';

const CALL_LABEL = /^Qoʻngʻiroq qilish: /;

function openEmergency(rows, options) {
  const arrange = ({ db }) => upsertRows(db, vets, rows);
  return renderApp({ arrange, route: { name: 'Emergency' }, ...options });
}

test('lists a vet on duty before a nearer one', async () => {
  const onDuty = { id: 'far', name: 'Malika', lat: 40.5, emergencyUntil: '2027-01-12T00:00:00Z' };
  await openEmergency([buildVetRow(), buildVetRow(onDuty)]);

  const [firstRow] = await screen.findAllByRole('button', { name: CALL_LABEL });

  expect(firstRow).toHaveAccessibleName(/Malika/);
});

test('does not show a duty that ended while the phone was offline', async () => {
  await openEmergency([buildVetRow({ emergencyUntil: '2027-01-11T04:00:00Z' })]);

  await screen.findByText('Yaqin veterinarlar');

  expect(screen.queryByText('Hozir navbatchi')).toBeNull();
});

test('dials a number that was entered offline', async () => {
  const { device } = await openEmergency([]);
  await pressLastControl('button', 'Raqam kiritish');
  await fillInput('Telefon raqami', '90 555-44-33');
  await pressLastControl('button', 'Saqlash');

  await pressLastControl('button', CALL_LABEL);

  expect(device.state.dialedNumbers).toEqual(['+998905554433']);
});

async function openWithContacts(...contacts) {
  const rows = contacts.map((contact) => ({
    id: contact.name,
    phone: '+998905554433',
    ...contact,
  }));
  await openEmergency([], { arrange: ({ db }) => upsertRows(db, vetContacts, rows) });
}

test('lists the later of two contacts that different phones saved', async () => {
  await openWithContacts({ name: 'Anvar', updatedAt: 1 }, { name: 'Bobur', updatedAt: 2 });

  expect(await screen.findByRole('button', { name: CALL_LABEL })).toHaveAccessibleName(/Bobur/);
});

test('removing the contact does not bring back an earlier one', async () => {
  await openWithContacts({ name: 'Anvar', updatedAt: 1 }, { name: 'Bobur', updatedAt: 2 });
  await pressLastControl('button', /Tahrirlash/);

  await pressLastControl('button', 'Raqamni oʻchirish');

  expect(await screen.findByText('Saqlangan raqam yoʻq')).toBeOnTheScreen();
});

test('shows the number when the device cannot dial', async () => {
  const links = { dial: () => Promise.reject(new Error('No activity handles tel: links.')) };
  await openEmergency([buildVetRow()], { services: { links } });

  await pressLastControl('button', CALL_LABEL);

  expect(await screen.findByText(/oʻzingiz tering: \+998 90 222 00 01/)).toBeOnTheScreen();
});
