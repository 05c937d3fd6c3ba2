import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '../../testing/interactions';
import { writeReference } from '../../testing/referenceFactories';
import { renderApp } from '../../testing/renderApp';

const HAY = {
  id: '00000000-0000-4000-8000-00000000000a',
  isRetired: false,
  nameUz: 'Beda pichani',
  nameRu: 'Сено люцерны',
  dryMatterPercent: 90,
  crudeProteinPercent: 20,
  energyMjPerKg: 8,
};
const GROUP_ITEM = { feed: 'Beda', feedId: HAY.id, kgPerDay: 10, mealsPerDay: 2 };

/** Opens the feeding section of a 450 kg cow whose group has a plan. */
async function openFeedingSection(itemFields = {}) {
  await renderApp({
    arrange: async (writer) => {
      await writeReference(writer, { feeds: [HAY] });
      const groupId = await writer.create('group', { name: 'Sogʻin' });
      await writer.create('feedingPlan', {
        name: 'Qishki',
        targetType: 'group',
        targetId: groupId,
        items: [{ ...GROUP_ITEM, ...itemFields }],
      });
      const cow = { tag: '1', species: 'cattle', sex: 'female', groupId };
      return writer.create('animal', { ...cow, weightKg: 450, weighedOn: '2027-01-05' });
    },
    route: (animalId) => ({ name: 'AnimalDetail', params: { animalId } }),
  });
  await userEvent.press(await screen.findByRole('radio', { name: 'Ozuqa' }));
}

test("an animal without a plan follows its group's", async () => {
  await openFeedingSection();

  expect(await screen.findByText('Guruh rejasi: Sogʻin')).toBeOnTheScreen();
});

test('shows the dry matter as a share of body weight', async () => {
  await openFeedingSection();

  expect(await screen.findByText('9 kg')).toBeOnTheScreen();
  expect(screen.getByText('2%')).toBeOnTheScreen();
});

test('a price gives the daily cost', async () => {
  await openFeedingSection({ pricePerKgUzs: 2200 });

  expect(await screen.findByText('22 000 soʻm')).toBeOnTheScreen();
});

test("an animal's own plan overrides its group's", async () => {
  await openFeedingSection();
  await pressButton('Alohida reja tuzish');

  await userEvent.paste(await screen.findByLabelText('Ozuqa'), 'Yem');
  await userEvent.paste(screen.getByLabelText('Bir boshga kuniga'), '2,5');
  await pressButton('Saqlash');
  await screen.findByText('Reja saqlandi');
  await pressButton('Orqaga');

  expect(await screen.findByText('17,5 kg')).toBeOnTheScreen();
  expect(screen.queryByText('Guruh rejasi: Sogʻin')).toBeNull();
});

test('an edit of a quantity changes the totals', async () => {
  await openFeedingSection();
  await pressButton(/^Qishki/);
  await pressButton('Tahrirlash');

  await userEvent.paste(await screen.findByLabelText('Bir boshga kuniga'), '12');
  await pressButton('Saqlash');

  expect(await screen.findAllByText('84 kg')).not.toHaveLength(0);
});

test('removing the last feed of a plan is saved', async () => {
  await renderApp({
    arrange: async (writer) => {
      const targetId = await writer.create('group', { name: 'Sogʻin' });
      const items = [GROUP_ITEM, { ...GROUP_ITEM, feed: 'Arpa', feedId: null, kgPerDay: 2 }];
      return writer.create('feedingPlan', { name: 'Qishki', targetType: 'group', targetId, items });
    },
    route: (planId) => ({ name: 'FeedingPlanDetail', params: { planId } }),
  });
  await pressButton('Tahrirlash');

  await pressButton('2-ozuqani olib tashlash');
  await pressButton('Saqlash');

  expect(await screen.findByText('70 kg')).toBeOnTheScreen();
});
