import { screen } from '@testing-library/react-native';

import { fillInput, pressLastControl } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

async function addFarm(writer) {
  const groupId = await writer.create('group', { name: 'Boʻrdoqi' });
  await writer.create('animal', { tag: '0017', species: 'cattle', sex: 'male', groupId });
  await writer.create('animal', { tag: '0018', species: 'cattle', sex: 'male' });
}

const openGroupList = () => renderApp({ arrange: addFarm, route: { name: 'GroupList' } });

async function openGroup() {
  await openGroupList();
  await pressLastControl('button', /Boʻrdoqi/);
}

async function saveName(name) {
  await fillInput('Guruh nomi', name);
  await pressLastControl('button', 'Saqlash');
}

test('opens a new group after creating it', async () => {
  await openGroupList();
  await pressLastControl('button', 'Yangi guruh');

  await saveName('Sogʻin');

  expect(await screen.findByText('Guruh boʻsh')).toBeOnTheScreen();
});

test('refuses a name that another group has', async () => {
  await openGroupList();
  await pressLastControl('button', 'Yangi guruh');

  await saveName("bo'rdoqi");

  expect(await screen.findByText('Bunday nomli guruh bor')).toBeOnTheScreen();
});

test('renames a group', async () => {
  await openGroup();
  await pressLastControl('button', 'Nomini oʻzgartirish');

  await saveName('Buqalar');

  expect(await screen.findByRole('heading', { name: 'Buqalar' })).toBeOnTheScreen();
});

test('adds the chosen animals to a group', async () => {
  await openGroup();
  await pressLastControl('button', 'Hayvon qoʻshish');
  await pressLastControl('checkbox', /^0018/);

  await pressLastControl('button', 'Qoʻshish: 1');

  expect(await screen.findByText('2 bosh')).toBeOnTheScreen();
});

test('restores a deleted group with its members', async () => {
  await openGroup();
  await pressLastControl('button', 'Guruhni oʻchirish');
  await screen.findByText('Hali guruh yoʻq');

  await pressLastControl('button', 'Qaytarish');

  expect(await screen.findByRole('button', { name: /Boʻrdoqi.*1 bosh/ })).toBeOnTheScreen();
});
