import {
  addGalleryPhoto,
  chooseOption,
  confirmImport,
  fillCowForm,
  openImport,
  pickHerdFile,
  saveForm,
  scrollToCenter,
} from '../support/farm';
import { test } from '../support/fixtures';
import { captureScreen, describeInEachLocale } from '../support/screenshots';

const HERD_FILE = `Birka raqami;Turi;Laqabi;Tugʻilgan sanasi;Vazni, kg;Guruh
0017;buqa;Polvon;;;
0401;sigir;Qashqa;03/05/2022;420,5;Sogʻin sigirlar
0402;qoʻy;;2024;61;Qoʻylar
0403;;;07/01/2025;;
0401;sigir;;;;
0404;ot;;;juda ogʻir;`;
const LARGEST_HERD_FILE = `Birka;Turi\n${Array.from({ length: 50_000 }, (_, index) => `T${index};sigir`).join('\n')}`;
const WINDOWS_1251_FILE = Uint8Array.of(0xc1, 0xe8, 0xf0, 0xea, 0xe0);

describeInEachLocale(() => {
  test('a new farm', async ({ openDevice }) => {
    const phone = await openDevice({ subject: 'new-farmer' });
    await phone.getByText(phone.t('home:firstAnimal.title')).waitFor();
    await captureScreen(phone, 'farm-home-empty');
    await phone.openTab('farm');
    await captureScreen(phone, 'farm-list-empty');
    await phone.pressButton(phone.t('farm:groups.title'));
    await captureScreen(phone, 'farm-groups-empty');
    await phone.pressButton(phone.t('farm:groups.new'));
    await phone.fillField(phone.t('farm:groups.name'), 'Boʻrdoqi');
    await captureScreen(phone, 'farm-group-name');
    await saveForm(phone);
    await phone.getByText(phone.t('farm:groups.noMembersTitle')).waitFor();
    await captureScreen(phone, 'farm-group-empty');
    await phone.goBack();
    await phone.goBack();

    await phone.setOnline(false);
    await phone.pressButton(phone.t('farm:addAnimal'));
    await captureScreen(phone, 'farm-form');
    await saveForm(phone);
    await captureScreen(phone, 'farm-form-errors');
    await fillCowForm(phone, '0042');
    await phone.getByRole('radio', phone.t('farm:form.approximateAge')).click();
    await phone.fillField(phone.t('farm:form.ageYears'), '4');
    await phone.fillField(phone.t('farm:fields.weightKg'), '420');
    await scrollToCenter(phone, phone.getByRole('button', phone.t('photos:add')));
    await captureScreen(phone, 'farm-form-age');
    await addGalleryPhoto(phone);
    await phone.fillField(phone.t('farm:fields.name'), 'Targʻil');
    await scrollToCenter(phone, phone.getByRole('button', phone.t('farm:fields.groupName')));
    await captureScreen(phone, 'farm-form-details');
    await saveForm(phone);
    await phone.getByRole('button', /^0042/).waitFor();
    await captureScreen(phone, 'farm-list-offline');
    await phone.pressButton(/^0042/);
    await phone.pressButton(phone.t('animalDetail:viewPhoto'));
    await captureScreen(phone, 'farm-animal-photo');
  });

  test('a farm that is not restored yet', async ({ openDevice }) => {
    const phone = await openDevice({});
    await phone.page.route('**/sync', () => undefined);
    await phone.signIn('farmer-1');
    await phone.waitForHome();
    await phone.openTab('farm');
    await captureScreen(phone, 'farm-list-loading');
    await phone.setOnline(false);
    await phone.restart();
    await phone.getByText(phone.t('farm:notRestored.title')).waitFor();
    await captureScreen(phone, 'farm-home-not-restored');
    await phone.openTab('farm');
    await captureScreen(phone, 'farm-list-not-restored');
  });

  test('a lived-in farm', async ({ openDevice }) => {
    const phone = await openDevice({ subject: 'farmer-1' });
    await phone.openTab('farm');
    await phone.getByRole('button', /^0042/).waitFor();
    await phone
      .getByText(phone.t('syncStatus:summary.restoring.title'))
      .waitFor({ state: 'hidden' });
    await captureScreen(phone, 'farm-list');
    await phone.pressButton(phone.t('actions.filters'));
    await captureScreen(phone, 'farm-filters');
    await phone.getByRole('radio', phone.t('farm:status.dead')).click();
    await phone.getByRole('radio', phone.t('speciesPlural.horse')).click();
    await phone.pressButton(phone.t('actions.done'));
    await captureScreen(phone, 'farm-list-no-results');
    await phone.pressButton(phone.t('states.noResultsAction'));

    await phone.pressButton(/^0042/);
    await captureScreen(phone, 'farm-animal');
    await chooseOption(phone, phone.t('animalDetail:about'));
    await scrollToCenter(phone, phone.getByText(phone.t('farm:fields.birthDate')));
    await captureScreen(phone, 'farm-animal-about');
    await phone.pressButton(phone.t('actions.more'));
    await captureScreen(phone, 'farm-animal-menu');
    await phone.pressButton(phone.t('animalDetail:delete'));
    await phone.getByRole('button', phone.t('farm:addAnimal')).waitFor();
    await phone.getByRole('button', /^0042/).waitFor({ state: 'hidden' });
    await captureScreen(phone, 'farm-animal-deleted');
    await phone.pressButton(phone.t('actions.undo'));
    await phone.getByRole('button', /^0042/).waitFor();

    await phone.pressButton(phone.t('farm:groups.title'));
    await captureScreen(phone, 'farm-groups');
    await phone.pressButton(/^Sogʻin sigirlar/);
    await phone.getByRole('button', phone.t('yields:milk.title'), true).waitFor();
    await captureScreen(phone, 'farm-group');
    await phone.pressButton(phone.t('farm:groups.addMembers'));
    await phone.getByRole('checkbox', /^0063/).click();
    await captureScreen(phone, 'farm-group-add-members');
  });

  test('an import', async ({ openDevice }) => {
    const phone = await openDevice({ subject: 'farmer-1' });
    await phone.openTab('farm');
    await phone.getByRole('button', /^0042/).waitFor();
    await openImport(phone);
    await captureScreen(phone, 'import-pick');
    await pickHerdFile(phone, WINDOWS_1251_FILE);
    await captureScreen(phone, 'import-file-error');
    await pickHerdFile(phone, HERD_FILE);
    await captureScreen(phone, 'import-questions');
    await phone.getByRole('radio', /./).first().click();
    await phone.getByRole('radio', phone.t('species.goat'), true).click();
    await scrollToCenter(phone, phone.getByRole('button', phone.t('herdImport:columns.showAll')));
    await captureScreen(phone, 'import-columns');
    await phone.pressButton(new RegExp(`^${phone.t('farm:fields.name')}`));
    await captureScreen(phone, 'import-column-choice');
    await phone.pressButton(phone.t('actions.close'));
    await phone.pressButton(phone.t('actions.continue'));
    await captureScreen(phone, 'import-preview');
    await confirmImport(phone);
    await captureScreen(phone, 'import-result');
    await phone.goBack();

    await phone.setOnline(false);
    await openImport(phone);
    await pickHerdFile(phone, LARGEST_HERD_FILE);
    await phone.pressButton(phone.t('actions.continue'));
    await phone.getByRole('button', phone.t('herdImport:preview.action'), true).click();
    await captureScreen(phone, 'import-progress');
  });
});
