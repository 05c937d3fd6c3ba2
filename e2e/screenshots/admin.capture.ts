import { join } from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/harness/prerequisites';
import { type AdminConsole, DESKTOP, test } from '../support/AdminConsole';

const SETTLE_DELAY_MS = 500;
const IVERMECTIN = 'Ivermektin 1% (qoramol uchun)';

/** Writes screenshots/<language>/console/<name>.png. */
async function captureConsole({ page, language }: AdminConsole, name: string, isFullPage = false) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  if (isFullPage) await page.evaluate(() => scrollTo(0, 0));
  const path = join(ROOT_DIRECTORY, 'screenshots', language, 'console', `${name}.png`);
  await page.screenshot({ path, caret: 'hide', fullPage: isFullPage });
}

for (const language of ['uz', 'ru'] as const) {
  test.describe(language, { tag: `@${language}` }, () => {
    test.use({ language });

    test('admin sign-in and states', async ({ openConsole }) => {
      const admin = await openConsole();
      await captureConsole(admin, 'sign-in');
      await admin.signIn('farmer-1');
      await admin.page.getByText(admin.text.signIn.notAdminTitle).waitFor();
      await captureConsole(admin, 'sign-in-refused');
      await admin.signIn('admin');
      await admin.page.getByText(admin.text.overview.series.orders, { exact: true }).waitFor();
      await captureConsole(admin, 'overview');
      await admin.page.setViewportSize({ width: 768, height: 1024 });
      await captureConsole(admin, 'overview-tablet');
      await admin.page.setViewportSize(DESKTOP);
      admin.link.setStalled(true);
      await admin.openSection('licences');
      await captureConsole(admin, 'table-loading');
      admin.link.setStalled(false);
      admin.link.setConnected(false);
      await admin.openSection('vets');
      await admin.page.getByText(admin.text.errors.network).waitFor();
      await captureConsole(admin, 'table-offline');
      admin.link.setConnected(true);
      await admin.openSection('suspensions');
      await captureConsole(admin, 'table-empty');
      await admin.openSection('guide');
      await admin.search('qwerty');
      await captureConsole(admin, 'table-no-results');
      await admin.page.goto(new URL('/missing', admin.page.url()).href);
      await captureConsole(admin, 'not-found');
    });

    test('admin editors', async ({ admin, openConsole }) => {
      const { fields, editor, conflict, items } = admin.text;
      for (const [kind, name] of [
        ['guide', 'Mastit'],
        ['vaccine_template', 'Kuydirgi'],
        ['feed', 'Beda'],
      ] as const) {
        await admin.openSection(kind);
        await captureConsole(admin, `${kind}-list`);
        await admin.openItem(kind, name);
        await captureConsole(admin, `${kind}-editor`, true);
      }
      const colleague = await openConsole();
      await colleague.signIn('admin');
      await colleague.openItem('medication', IVERMECTIN);
      await admin.openItem('medication', IVERMECTIN);
      await admin.getTranslatedInput(fields.notes, 'Ru').fill('');
      await admin.getInput(fields.dosePerKgMl).fill('0,3');
      await captureConsole(admin, 'medication-editor', true);
      await admin.pressButton(editor.review);
      await captureConsole(admin, 'publish-refused');
      await admin.pressButton(editor.keepEditing);
      await admin.getInput(fields.dosePerKgMl).fill('0,03');
      await admin.getInput(fields.doseMgPerKg).fill('0,3');
      await admin.pressButton(editor.review);
      await captureConsole(admin, 'publish');
      await admin.pressButton(editor.keepEditing);
      await colleague.getInput(fields.maxMlPerSite).fill('8');
      await colleague.getInput(fields.dosePerKgMl).fill('0,021');
      await colleague.getInput(fields.reviewedBy).fill('Dilshod Yusupov');
      await colleague.publish();
      await admin.pressButton(editor.saveDraft);
      await captureConsole(admin, 'conflict');
      await admin.pressButton(conflict.merge);
      await admin.pressButton(editor.saveDraft);
      await admin.waitForToast(editor.draftSaved);
      await captureConsole(admin, 'draft-saved');
      await admin.pressButton(admin.text.decisions.retire.label);
      await captureConsole(admin, 'retire');
      await admin.pressButton(admin.text.actions.cancel);
      await admin.openSection('medication');
      await admin.search('iverm');
      await captureConsole(admin, 'medication-list');
      await admin.openSection('auditLog');
      await admin.openRow('Kamola');
      await captureConsole(admin, 'audit-entry');
      await admin.pressButton(admin.text.actions.close);
      await admin.openSection('medication');
      await admin.pressButton(items.new.medication);
      await admin.getInput(fields.strengthMgPerMl).fill('10 mg');
      await admin.pressButton(editor.saveDraft);
      await captureConsole(admin, 'editor-errors');
      await admin.page.getByRole('link', { name: admin.text.actions.back }).click();
      await captureConsole(admin, 'editor-leave');
    });

    test('admin queues', async ({ admin, openApi }) => {
      await admin.openSection('vets');
      await admin.openRow('Nodira');
      await admin.chooseDecision('rejectVet');
      await captureConsole(admin, 'vet-decision');
      await admin.chooseDecision('verifyVet');
      await admin.submitDecision('verifyVet');
      await admin.pressButton(admin.text.queues.statuses.verified);
      await captureConsole(admin, 'vets');
      await admin.openSection('licences');
      await captureConsole(admin, 'licences');
      await admin.openRow('seller-2@');
      await admin.chooseDecision('approveLicence');
      await captureConsole(admin, 'licence-decision');
      await admin.submitDecision('approveLicence');
      await admin.openSection('reports');
      await captureConsole(admin, 'reports');
      await admin.openRow('breeder-');
      await admin.chooseDecision('hideLot');
      await captureConsole(admin, 'report-decision');
      await admin.submitDecision('hideLot', 'Hayvon sotuvchiniki emas');
      await admin.openRow('Buzoq emizgichi');
      await admin.chooseDecision('suspendAccount');
      await admin.submitDecision('suspendAccount', 'Oldindan pul olib, yubormagan');
      await admin.pressButton(admin.text.queues.statuses.resolved);
      await captureConsole(admin, 'reports-resolved');
      await admin.openSection('suspensions');
      await admin.openRow('seller-4@');
      await captureConsole(admin, 'suspensions');
      await admin.pressButton(admin.text.actions.cancel);
      await admin.openSection('auditLog');
      await captureConsole(admin, 'audit-log');
      await (await openApi('farmer-2')).post('/account/deletion');
      await admin.openSection('deletions');
      await captureConsole(admin, 'deletions');
    });
  });
}
