import { join } from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/harness/prerequisites';
import type { Device } from '../support/Device';
import { chooseMenuAction, openAnimal, saveForm } from '../support/farm';
import { test } from '../support/fixtures';
import { enterWeight, fillEweRange, readSharedDocument, scanCode } from '../support/largeHerd';
import { pickOption } from '../support/reference';
import { captureScreen, describeInEachLocale } from '../support/screenshots';

/** Writes screenshots/<locale>/<name>.pdf. */
async function captureDocument(phone: Device, name: string, shareDocument: () => Promise<void>) {
  const html = await readSharedDocument(phone, shareDocument);
  const page = await phone.page.context().newPage();
  await page.setContent(html);
  const path = join(ROOT_DIRECTORY, 'screenshots', phone.locale, `${name}.pdf`);
  await page.pdf({ path, preferCSSPageSize: true });
  await page.close();
}

async function openFarmTab(phone: Device) {
  await phone.openTab('farm');
  await phone.getByRole('button', /^0042/).waitFor();
}

describeInEachLocale(() => {
  test('bulk actions and reports', async ({ openDevice }) => {
    test.slow();
    const phone = await openDevice({ subject: 'farmer-1' });
    const { t } = phone;
    await openFarmTab(phone);
    await phone.pressButton(t('actions.more'));
    await captureScreen(phone, 'bulk-menu');
    await phone.pressButton(t('bulkActions:selection.menu'));
    await captureScreen(phone, 'bulk-selection-empty');
    await phone.getByRole('button', t('bulkActions:selection.selectAll'), true).click();
    await phone.getByRole('checkbox', /^0017/).click();
    await captureScreen(phone, 'bulk-selection');
    await phone.pressButton(t('bulkActions:actions.treat'));
    await captureScreen(phone, 'bulk-treatment-empty');
    await phone.pressButton(t('bulkActions:typed.title'));
    await captureScreen(phone, 'bulk-treatment-typed');
    await phone.goBack();
    await phone.pressButton(t('bulkActions:actions.treat'));
    await pickOption(phone, t('doseCalculator:chooseMedication'), 'Oksitetratsiklin LA');
    await captureScreen(phone, 'bulk-treatment');
    await phone.pressButton(t('bulkActions:treatment.calculate'));
    await captureScreen(phone, 'bulk-doses-skipped');
    await phone.getByRole('checkbox', /^0051/).click();
    await captureScreen(phone, 'bulk-doses');
    await phone.pressButton(t('bulkActions:review.record', { heads: '' }).trim());
    await captureScreen(phone, 'bulk-doses-confirmation');
    await phone.pressButton(t('bulkActions:review.recordOthers'));
    await phone.pressButton(t('bulkActions:actions.move'));
    await captureScreen(phone, 'bulk-move');
    await phone.pressButton(t('actions.close'));
    await phone.goBack();

    await chooseMenuAction(phone, 'reports:title');
    await phone.getByRole('group', t('reports:herd.closing')).waitFor();
    await captureScreen(phone, 'report-herd');
    await captureDocument(phone, 'treatment-register', () =>
      phone.pressButton(t('reports:register.title')),
    );
    await captureScreen(phone, 'report-chart');
    await phone.getByRole('radio', t('reports:period.custom')).click();
    await captureScreen(phone, 'report-custom-period');
    await phone.goBack();
    await openAnimal(phone, '0042');
    await captureDocument(phone, 'health-record', () =>
      chooseMenuAction(phone, 'reports:healthRecord.title'),
    );
  });

  test('tag range, weighing mode and scanning', async ({ openDevice }) => {
    test.slow();
    const phone = await openDevice({ subject: 'farmer-1' });
    const { t } = phone;
    await openFarmTab(phone);
    await chooseMenuAction(phone, 'weighingMode:title');
    await captureScreen(phone, 'weighing-mode');
    await enterWeight(phone, '515');
    await phone.getByText(t('weighingMode:recent')).waitFor();
    await captureScreen(phone, 'weighing-mode-saved');
    await phone.pressButton(t('scanner:title'));
    await captureScreen(phone, 'weighing-mode-scan');
    await scanCode(phone, '9999');
    await enterWeight(phone, '50');
    await captureScreen(phone, 'weighing-mode-unknown-tag');
    await phone.goBack();
    await phone.pressButton(t('form.discard'));

    await phone.pressButton(t('scanner:title'));
    await scanCode(phone, 'https://example.com');
    await captureScreen(phone, 'scan-not-a-tag');
    await scanCode(phone, 'UZ 123456789');
    await captureScreen(phone, 'scan-unknown');
    await phone.goBack();

    await fillEweRange(phone, '0001', '0500');
    await captureScreen(phone, 'tag-range');
    await phone.fillField(t('bulkActions:range.lastTag'), '9000');
    await saveForm(phone);
    await captureScreen(phone, 'tag-range-error');
    await phone.goBack();
    await phone.pressButton(t('form.discard'));
    await phone.pressButton(t('farm:groups.title'));
    await phone.pressButton(/16/);
    await captureScreen(phone, 'bulk-group');
  });

  test('large-herd tools on an empty farm', async ({ openDevice }) => {
    const phone = await openDevice({ subject: 'new', state: { deniedPermissions: ['camera'] } });
    await phone.openTab('farm');
    await phone.pressButton(phone.t('scanner:title'));
    await captureScreen(phone, 'scan-denied');
    await phone.goBack();
    await chooseMenuAction(phone, 'reports:title');
    await captureScreen(phone, 'report-empty');
    await phone.goBack();
    await chooseMenuAction(phone, 'weighingMode:title');
    await captureScreen(phone, 'weighing-mode-empty');
  });
});
