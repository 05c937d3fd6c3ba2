import { screen, userEvent } from '@testing-library/react-native';

import { pressControl } from '../../../testing/interactions';
import { renderApp } from '../../../testing/renderApp';

const EWE = { species: 'sheep', sex: 'female' };
const DOSE = { vaccine: 'Oqsil', templateId: null, dueDate: '2027-01-12' };

/** Creates a group of three active ewes and a sold one. */
async function addFlock(writer) {
  const groupId = await writer.create('group', { name: 'Otar' });
  await writer.create('animal', { ...EWE, tag: '9', groupId, status: 'sold' });
  const ewes = ['1', '2', '3'].map((tag) => ({ ...EWE, tag, groupId }));
  return { groupId, animalIds: await writer.createMany('animal', ewes) };
}

test('schedules a vaccination for the active members of a group', async () => {
  await renderApp({
    arrange: addFlock,
    route: ({ groupId }) => ({ name: 'VaccinationForm', params: { groupId } }),
  });

  await userEvent.paste(await screen.findByLabelText('Qaysi kasallikka qarshi'), 'Oqsil');
  await pressControl('button', 'Saqlash');

  expect(await screen.findByText('18-yanvar · 3 bosh')).toBeOnTheScreen();
});

test('asks for the animals when none are chosen', async () => {
  await renderApp({ arrange: addFlock, route: { name: 'VaccinationForm' } });

  await userEvent.paste(await screen.findByLabelText('Qaysi kasallikka qarshi'), 'Oqsil');
  await pressControl('button', 'Saqlash');

  expect(await screen.findByText(/hayvoni bor guruhni tanlang/)).toBeOnTheScreen();
});

test('an animal that is left out of a completed batch stays due', async () => {
  await renderApp({
    arrange: async (writer) => {
      const { groupId, animalIds } = await addFlock(writer);
      const doses = animalIds.map((animalId) => ({ ...DOSE, animalId }));
      await writer.createMany('vaccination', doses);
      return groupId;
    },
    route: (cohortKey) => ({ name: 'VaccinationBatch', params: { ...DOSE, cohortKey } }),
  });

  await pressControl('checkbox', /^2/);
  await pressControl('button', 'Emlandi · 2 bosh');

  expect(await screen.findByText('Oqsil · 2')).toBeOnTheScreen();
});

test("Home's count leaves out overdue and later vaccinations", async () => {
  await renderApp({
    arrange: async (writer) => {
      const [animalId] = (await addFlock(writer)).animalIds;
      const dueDates = ['2027-01-10', '2027-01-11', '2027-01-18', '2027-01-19'];
      const doses = dueDates.map((dueDate) => ({ ...DOSE, animalId, dueDate }));
      await writer.createMany('vaccination', doses);
    },
  });

  expect(await screen.findByRole('button', { name: 'Emlash, 7 kun: 2' })).toBeOnTheScreen();
});

test('Home gives the date of the next vaccination when none is due soon', async () => {
  await renderApp({
    arrange: async (writer) => {
      const [animalId] = (await addFlock(writer)).animalIds;
      await writer.create('vaccination', { ...DOSE, animalId, dueDate: '2027-03-05' });
    },
  });

  expect(await screen.findByRole('button', { name: /Keyingi emlash.*5-mart/ })).toBeOnTheScreen();
});
