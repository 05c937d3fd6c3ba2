import {
  chooseMenuAction,
  chooseOption,
  openAnimal,
  saveForm,
  scrollToCenter,
} from '../support/farm';
import { test } from '../support/fixtures';
import { captureScreen, describeInEachLocale } from '../support/screenshots';

describeInEachLocale(() => {
  test('weights, milk and disposal', async ({ openDevice }) => {
    const phone = await openDevice({ subject: 'farmer-1' });
    const { t } = phone;
    await openAnimal(phone, '0042');
    await phone.pressButton(t('weights:history'));
    await captureScreen(phone, 'events-weights');
    await phone.pressButton(t('weights:add'));
    await phone.fillField(t('farm:fields.weightKg'), '42');
    await captureScreen(phone, 'events-weight-form');
    await saveForm(phone);
    await captureScreen(phone, 'events-weight-suspicious');
    await phone.pressButton(t('weights:form.suspiciousCancel'));
    await chooseOption(phone, t('weights:form.tape'));
    await captureScreen(phone, 'events-weight-tape');
    await phone.fillField(t('weights:form.girthCm.label'), '178');
    await phone.fillField(t('weights:form.lengthCm.label'), '146');
    await captureScreen(phone, 'events-weight-estimate');
    await saveForm(phone);
    await phone.pressButton(/^≈427/);
    await captureScreen(phone, 'events-weight-edit');
    await phone.goBack();
    await phone.getByText(t('weights:entries')).waitFor();
    await phone.goBack();

    await phone.pressButton(new RegExp(`^${t('yields:milk.title')}$`));
    await phone.fillField(t('yields:milk.quantity'), '8,5');
    await phone.getByText(t('yields:milk.withdrawal')).waitFor();
    await captureScreen(phone, 'events-milk');
    await saveForm(phone);
    await scrollToCenter(phone, phone.getByText(t('yields:underWithdrawal')));
    await captureScreen(phone, 'events-milk-history');
    await phone.goBack();

    await chooseMenuAction(phone, 'disposal:title');
    await phone.fillField(t('disposal:price'), '14500000');
    await captureScreen(phone, 'events-disposal');
    await saveForm(phone);
    await captureScreen(phone, 'events-disposal-warning');
    await phone.pressButton(t('disposal:withdrawal.confirm'));
    await phone.getByRole('button', t('disposal:return')).waitFor();
    await captureScreen(phone, 'events-disposed');
  });

  test('breeding', async ({ openDevice }) => {
    const phone = await openDevice({ subject: 'farmer-1' });
    const { t } = phone;
    await openAnimal(phone, '0051');
    await phone.getByText(t('breeding:status.confirmed')).waitFor();
    await captureScreen(phone, 'events-pregnancy');
    await chooseOption(phone, t('breeding:section'));
    await phone.pressButton(t('breeding:method.mating'));
    await scrollToCenter(phone, phone.getByRole('button', t('breeding:check.date')));
    await captureScreen(phone, 'events-breeding-edit');
    await phone.goBack();
    await phone.pressButton(t('breeding:check.title'));
    await captureScreen(phone, 'events-pregnancy-check');
    await phone.getByRole('button', t('breeding:status.confirmed'), true).click();
    await phone.pressButton(t('breeding:birth.short'));
    await phone.pressButton(t('actions.increase'));
    await captureScreen(phone, 'events-birth');
    await phone.fillField(t('farm:fields.tag'), '0042');
    await saveForm(phone);
    await scrollToCenter(phone, phone.getByText(t('farm:errors.duplicate_tag')));
    await captureScreen(phone, 'events-birth-error');
    await phone.fillField(t('farm:fields.tag'), '0065');
    await saveForm(phone);
    await chooseOption(phone, t('breeding:section'));
    await phone.getByRole('button', /^0065/).waitFor();
    await scrollToCenter(phone, phone.getByText(t('breeding:history')));
    await captureScreen(phone, 'events-offspring');
    await phone.pressButton(/^0065/);
    await chooseOption(phone, t('breeding:section'));
    await scrollToCenter(phone, phone.getByText(t('farm:fields.fatherId'), true));
    await captureScreen(phone, 'events-newborn');
    await phone.pressButton(t('actions.edit'));
    await scrollToCenter(phone, phone.getByRole('button', t('farm:fields.acquiredOn')));
    await captureScreen(phone, 'events-parents-form');
    await phone.goBack();
    await phone.goBack();
    await phone.goBack();

    await openAnimal(phone, '0058');
    await chooseMenuAction(phone, 'breeding:form.title');
    await captureScreen(phone, 'events-breeding-form');
    await saveForm(phone);
    await phone.pressButton(new RegExp(`^${t('yields:milk.title')}$`));
    await captureScreen(phone, 'events-milk-empty');
    await phone.goBack();
    await phone.pressButton(t('weights:history'));
    await captureScreen(phone, 'events-weights-single');
    await phone.goBack();
    await phone.goBack();
    await phone.openTab('home');
    await scrollToCenter(phone, phone.getByText(t('yields:milk.prompt')));
    await captureScreen(phone, 'events-home');
    await phone.pressButton(t('actions.seeAll'));
    await captureScreen(phone, 'events-tasks');
  });

  test('flocks', async ({ openDevice }) => {
    const phone = await openDevice({ subject: 'farmer-1' });
    const { t } = phone;
    await openAnimal(phone, 'Tovuqlar');
    await captureScreen(phone, 'events-flock');
    await phone.pressButton(t('flocks:loss.title'));
    await phone.fillField(t('flocks:headCount'), '31');
    await saveForm(phone);
    await captureScreen(phone, 'events-flock-loss-errors');
    await chooseOption(phone, t('flocks:reasons.died'));
    await phone.fillField(t('flocks:headCount'), '1');
    await saveForm(phone);
    await chooseOption(phone, t('flocks:section'));
    await scrollToCenter(phone, phone.getByText(t('flocks:reasons.initial')));
    await captureScreen(phone, 'events-flock-changes');
    await phone.pressButton(/^−1/);
    await captureScreen(phone, 'events-flock-change-edit');
    await phone.goBack();
    await phone.pressButton(new RegExp(`^${t('yields:egg.title')}$`));
    await captureScreen(phone, 'events-eggs');
    await phone.goBack();
    await phone.goBack();
    await phone.pressButton(t('farm:addAnimal'));
    await phone.pressButton(t('farm:form.withoutTag'));
    await captureScreen(phone, 'events-flock-form');
  });
});
