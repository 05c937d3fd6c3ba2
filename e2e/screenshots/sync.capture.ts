import { randomUUID } from 'node:crypto';

import type { Device } from '../support/Device';
import { addGalleryPhoto, fillCowForm, saveForm } from '../support/farm';
import { expect, test } from '../support/fixtures';
import { captureScreen, describeInEachLocale } from '../support/screenshots';

async function captureWhenVisible(phone: Device, text: string, name: string): Promise<void> {
  await expect(phone.getByText(text).last()).toBeVisible();
  await captureScreen(phone, name);
}

async function addAnimalWithPhoto(phone: Device, tag: string): Promise<void> {
  const { t } = phone;
  await phone.pressButton(t('farm:addAnimal'));
  await fillCowForm(phone, tag);
  await phone.pressButton(t('photos:add'));
  await captureWhenVisible(phone, t('photos:source.camera'), 'photo-source');
  await phone.pressButton(t('photos:source.camera'));
  await captureWhenVisible(phone, t('photos:denied.camera'), 'photo-permission-denied');
  await phone.pressButton(t('actions.cancel'));
  await addGalleryPhoto(phone);
  await captureWhenVisible(phone, t('photos:replace'), 'photo-picked');
  await saveForm(phone);
}

describeInEachLocale(() => {
  test('sync', async ({ openDevice, openApi }) => {
    const phone = await openDevice({
      subject: 'farmer-2',
      state: { deniedPermissions: ['camera'] },
    });
    const { t } = phone;
    await phone.openTab('farm');
    await expect(phone.getByText('1001')).toBeVisible();

    await phone.setOnline(false);
    await addAnimalWithPhoto(phone, '0042');
    const unsentText = t('syncStatus:strip.unsent', {
      cause: t('syncStatus:summary.offline.title'),
      count: 1,
    });
    await captureWhenVisible(phone, unsentText, 'sync-strip-offline');
    await phone.restart();
    await captureWhenVisible(phone, unsentText, 'sync-home-offline');
    await phone.pressButton(t('syncStatus:summary.offline.title'));
    await captureWhenVisible(phone, t('syncStatus:summary.offline.message'), 'sync-offline');

    const otherPhone = await openApi('farmer-2');
    const fields = { tag: '0042', name: 'Targʻil', species: 'cattle', sex: 'female' };
    const change = { entityType: 'animal', id: randomUUID(), updatedAt: new Date(), fields };
    await otherPhone.post('/sync', { cursor: 0, changes: [change] });
    phone.link.setStalled(true);
    await phone.setOnline(true);
    await captureWhenVisible(phone, t('syncStatus:summary.sending.title'), 'sync-sending');
    phone.link.setConnected(false);
    await captureWhenVisible(phone, t('syncStatus:summary.failed.message'), 'sync-failed');

    phone.link.setStalled(false);
    phone.link.setConnected(true);
    await phone.pressButton(t('syncStatus:syncNow'));
    await captureWhenVisible(phone, t('syncStatus:summary.problems.title'), 'sync-conflict');
    await phone.pressButton(t('syncStatus:remove.action'));
    await captureWhenVisible(phone, t('syncStatus:remove.title'), 'sync-discard');
    await phone.pressButton(t('actions.cancel'));
    await phone.pressButton(t('syncStatus:rename.title'));
    await phone.fillField(t('syncStatus:rename.label'), '0043');
    await captureScreen(phone, 'sync-rename');
    await phone.pressButton(t('actions.save'));
    await captureWhenVisible(phone, t('syncStatus:summary.synced.message'), 'sync-done');

    const secondPhone = await openDevice({ subject: 'farmer-2' });
    const photoResponse = secondPhone.page.waitForResponse(/\/photos\//);
    await secondPhone.openTab('farm');
    expect((await photoResponse).status()).toBe(200);
    await captureScreen(secondPhone, 'photo-second-phone');
  });
});
