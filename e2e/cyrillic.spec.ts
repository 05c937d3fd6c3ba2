import { expect, test } from './support/fixtures';

test("switching to Cyrillic converts the app's text and keeps the user's own", async ({
  openDevice,
}) => {
  const phone = await openDevice({ subject: 'farmer-1', locale: 'uz' });
  const userName = await phone.page.getByRole('heading').first().innerText();
  await phone.pressButton(phone.t('home:openSettings'));
  await phone.pressButton(/^Til/);

  await phone.getByRole('radio', 'Ўзбекча').click();

  await expect(phone.getByRole('heading', 'Созламалар')).toBeVisible();
  await phone.pressButton('Орқага');
  await expect(phone.getByRole('tab', 'Аукцион')).toBeVisible();
  await expect(phone.getByRole('heading', userName)).toBeVisible();
});

test('Cyrillic chosen at sign-in survives a restart', async ({ openDevice }) => {
  const phone = await openDevice();

  await phone.getByRole('radio', 'Ўзбекча').click();
  await expect(phone.getByText('Хуш келибсиз')).toBeVisible();
  await phone.restart();

  await expect(phone.getByText('Хуш келибсиз')).toBeVisible();
});
