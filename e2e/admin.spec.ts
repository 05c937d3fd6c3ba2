import { AxeBuilder } from '@axe-core/playwright';

import { type AdminConsole, test } from './support/AdminConsole';
import { expect } from './support/fixtures';
import { pickOption, searchFor } from './support/reference';

/** Seeded at 0.02 ml/kg, which is 0.2 mg/kg at 10 mg/ml. */
const IVERMECTIN = 'Ivermektin 1% (qoramol uchun)';
const APPLICANT = 'Nodira Aliyeva';
const REPORTED_PRODUCT = 'Buzoq emizgichi';

async function correctDose(admin: AdminConsole): Promise<void> {
  await admin.openItem('medication', IVERMECTIN);
  await admin.getInput(admin.text.fields.dosePerKgMl).fill('0,03');
  await admin.getInput(admin.text.fields.doseMgPerKg).fill('0.3');
}

async function saveDraft(admin: AdminConsole): Promise<void> {
  await admin.pressButton(admin.text.editor.saveDraft);
  await admin.waitForToast(admin.text.editor.draftSaved);
}

test('a corrected dose reaches a phone', async ({ admin, openDevice }) => {
  const phone = await openDevice({ subject: 'farmer-1' });
  await phone.getByRole('button', 'Doza', true).last().click();
  await pickOption(phone, 'Dorini tanlang', 'ivermektin qoramol');
  await pickOption(phone, 'Hayvonni tanlang', '0063');
  await phone.fillField('Vazni', '400');
  await expect(phone.getByText('8,0 ml', true)).toBeVisible();
  await phone.setOnline(false);

  await correctDose(admin);
  await admin.publish();
  await phone.setOnline(true);

  await expect(phone.getByText('12,0 ml', true)).toBeVisible();
});

test('a newly verified vet appears in search', async ({ admin, openDevice }) => {
  const phone = await openDevice({ subject: 'farmer-1' });
  await phone.openTab('vets');
  await searchFor(phone, 'Nodira');
  await expect(phone.getByText(phone.t('states.noResultsTitle'))).toBeVisible();

  await admin.openSection('vets');
  await admin.openRow(APPLICANT);
  await admin.chooseDecision('verifyVet');
  await admin.submitDecision('verifyVet');
  await phone.restart();
  await phone.openTab('vets');
  await searchFor(phone, 'Nodira');

  await expect(phone.getByText(APPLICANT)).toBeVisible();
});

test.describe('session', () => {
  test('an account without the right is refused', async ({ openConsole }) => {
    const visitor = await openConsole();

    await visitor.signIn('farmer-1');

    await expect(visitor.page.getByText(visitor.text.signIn.notAdminTitle)).toBeVisible();
    await expect(visitor.page.getByRole('navigation')).toBeHidden();
  });

  test('outlives a reload and an expired access token', async ({ admin, openApi }) => {
    await (await openApi('admin')).post('/dev/clock', { advanceSeconds: 3600 });

    await admin.page.reload();
    await admin.openSection('vets');

    await expect(admin.getRow(APPLICANT)).toBeVisible();
  });

  test('stays ended after signing out and reloading', async ({ admin }) => {
    await admin.pressButton(admin.text.decisions.signOut.label);
    await admin.dialog.getByRole('button', { name: admin.text.decisions.signOut.label }).click();
    await admin.page.getByLabel('Subject').waitFor();

    await admin.page.reload();

    await expect(admin.page.getByText(admin.text.signIn.message)).toBeVisible();
  });
});

test.describe('editor', () => {
  test('the review shows the changed figures and a worked dose', async ({ admin }) => {
    await correctDose(admin);

    await admin.pressButton(admin.text.editor.review);

    await expect(admin.dialog.getByText('12 ml', { exact: true })).toBeVisible();
    await expect(admin.dialog.getByText('hozir 8 ml')).toBeVisible();
    await expect(admin.dialog.getByRole('cell')).toHaveText(['0,02', '0,03', '0,2', '0,3']);
  });

  test('a dose ten times too large cannot be published', async ({ admin }) => {
    await admin.openItem('medication', IVERMECTIN);
    await admin.getInput(admin.text.fields.dosePerKgMl).fill('0,2');

    await admin.pressButton(admin.text.editor.review);

    await expect(admin.dialog.getByRole('alert')).toContainText('0,02 ml/kg chiqadi');
    await expect(
      admin.dialog.getByRole('button', { name: admin.text.publish.confirm }),
    ).toBeDisabled();
  });

  test("merging after a conflict keeps both admins' edits", async ({ admin, openConsole }) => {
    const colleague = await openConsole();
    await colleague.signIn('admin');
    await colleague.openItem('medication', IVERMECTIN);
    await correctDose(admin);
    await colleague.getInput(admin.text.fields.reviewedBy).fill('D. Yusupov');
    await saveDraft(colleague);

    await admin.pressButton(admin.text.editor.saveDraft);
    await admin.pressButton(admin.text.conflict.merge);
    await saveDraft(admin);

    await colleague.page.reload();
    await expect(colleague.getInput(admin.text.fields.reviewedBy)).toHaveValue('D. Yusupov');
    await expect(colleague.getInput(admin.text.fields.dosePerKgMl)).toHaveValue('0,03');
  });

  test('a rule between two fields is shown at its input', async ({ admin }) => {
    await admin.openItem('medication', IVERMECTIN);
    const upperDose = admin.getInput(admin.text.fields.dosePerKgMlUpper);
    await upperDose.fill('0,01');

    await admin.pressButton(admin.text.editor.saveDraft);

    await expect(upperDose).toHaveAccessibleDescription(admin.text.validation.range);
    await expect(upperDose).toBeFocused();
  });

  test('going back keeps the filter of the list', async ({ admin }) => {
    const filter = { name: admin.text.items.filters.unreviewed };
    await admin.openSection('feed');
    await admin.pressButton(filter.name);
    await admin.getRow('Beda pichani').getByRole('link').click();

    await admin.page.getByRole('link', { name: admin.text.actions.back }).click();

    await expect(admin.page.getByRole('button', { ...filter, pressed: true })).toBeVisible();
  });

  test('a failed save keeps the typed values', async ({ admin }) => {
    await correctDose(admin);
    admin.link.setConnected(false);

    await admin.pressButton(admin.text.editor.saveDraft);

    await expect(admin.page.getByRole('alert')).toContainText(admin.text.errors.network);
    await expect(admin.getInput(admin.text.fields.dosePerKgMl)).toHaveValue('0,03');
  });

  test('leaving with unsaved edits asks first', async ({ admin }) => {
    await correctDose(admin);

    await admin.page.getByRole('link', { name: admin.text.actions.back }).click();

    await expect(admin.dialog).toContainText(admin.text.editor.leave.title);
  });

  test('discarding a draft restores the published dose', async ({ admin }) => {
    await correctDose(admin);
    await saveDraft(admin);

    await admin.pressButton(admin.text.decisions.discardDraft.label);
    await admin.submitDecision('discardDraft');

    await expect(admin.getInput(admin.text.fields.dosePerKgMl)).toHaveValue('0,02');
  });

  test('a new feed in one language is published and flagged', async ({ admin }) => {
    const { fields, items } = admin.text;
    await admin.openSection('feed');
    await admin.pressButton(items.new.feed);
    await admin.getTranslatedInput(fields.name, 'Uz').fill('Yantoq');
    await admin.getInput(fields.category).selectOption('roughage');
    await admin.getInput(fields.sourceName).fill('Manual');
    await admin.getInput(fields.sourceUrl).fill('https://example.com/manual');

    await admin.publish();

    await admin.openSection('feed');
    await admin.pressButton(items.filters.untranslated);
    await expect(admin.getRow('Yantoq')).toContainText(items.incompleteRu);
  });

  test('a retired guide is listed in the archive', async ({ admin }) => {
    await admin.openItem('guide', 'Mastit');

    await admin.pressButton(admin.text.decisions.retire.label);
    await admin.submitDecision('retire');

    await admin.openSection('guide');
    await admin.pressButton(admin.text.items.filters.retired);
    await expect(admin.getRow('Mastit')).toBeVisible();
  });
});

test.describe('queues', () => {
  test('rejecting a vet requires a reason', async ({ admin }) => {
    await admin.openSection('vets');
    await admin.openRow(APPLICANT);
    await admin.chooseDecision('rejectVet');

    await admin.pressButton(admin.text.decisions.rejectVet.label);

    await expect(admin.dialog).toContainText(admin.text.validation.required);
  });

  test('an approved licence leaves the queue', async ({ admin }) => {
    await admin.openSection('licences');
    await admin.openRow('seller-2@');

    await admin.chooseDecision('approveLicence');
    await admin.submitDecision('approveLicence');

    await expect(admin.page.getByText(admin.text.queues.empty.licences)).toBeVisible();
  });

  test('hiding a reported listing is audited with its reason', async ({ admin }) => {
    await admin.openSection('reports');
    await admin.openRow(REPORTED_PRODUCT);

    await admin.chooseDecision('hideProduct');
    await admin.submitDecision('hideProduct', 'Narxi yolgʻon');

    await admin.openSection('auditLog');
    await admin.openRow(REPORTED_PRODUCT);
    await expect(admin.dialog).toContainText('Narxi yolgʻon');
  });

  test('a suspended account can be reinstated', async ({ admin, openApi }) => {
    await admin.openSection('reports');
    await admin.openRow(REPORTED_PRODUCT);
    await admin.chooseDecision('suspendAccount');
    await admin.submitDecision('suspendAccount', 'Firibgarlik');
    await expect(openApi('seller-4')).rejects.toThrow('403');

    await admin.openSection('suspensions');
    await admin.openRow('Firibgarlik');
    await admin.submitDecision('reinstateAccount');

    expect((await (await openApi('seller-4')).get('/profile')).status).toBe(200);
  });

  test('a requested deletion is listed', async ({ admin, openApi }) => {
    await (await openApi('farmer-2')).post('/account/deletion');

    await admin.openSection('deletions');

    await expect(admin.getRow('Gulnora Ergasheva')).toBeVisible();
  });
});

test.describe('table', () => {
  test('sorts all pages by the chosen column', async ({ admin }) => {
    await admin.openSection('medication');

    await admin.pressButton(admin.text.fields.name);

    await expect(admin.page.getByRole('row').nth(1)).toContainText('Toltrazuril');
  });

  test('fetches further pages of a server list', async ({ admin, openApi }) => {
    const api = await openApi('admin');
    const { data } = await api.get('/admin/reference?kind=medication');
    for (const { id, version } of data.items.slice(0, 31)) {
      await api.post(`/admin/reference/${id}/retire`, { version });
    }
    await admin.openSection('auditLog');

    await admin.pressButton(admin.text.table.nextPage);
    await admin.pressButton(admin.text.table.nextPage);

    await expect(admin.page.getByText('31–31, jami 31')).toBeVisible();
  });
});

test('the overview, a queue and the editor pass an accessibility audit', async ({ admin }) => {
  const listViolations = async () =>
    (await new AxeBuilder({ page: admin.page }).analyze()).violations;
  await admin.page.getByText(admin.text.overview.series.orders).waitFor();
  const violations = await listViolations();
  await admin.openSection('vets');
  await admin.openRow(APPLICANT);
  violations.push(...(await listViolations()));
  await admin.pressButton(admin.text.actions.cancel);
  await admin.openItem('medication', IVERMECTIN);
  violations.push(...(await listViolations()));

  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
});
