import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { photos, rejections } from '../../database';
import { createId } from '../../sync';
import { EMPTY_SYNC_RESPONSE, StubbedError } from '../../testing/apiStub';
import { renderApp } from '../../testing/renderApp';

const COW = { tag: '0042', species: 'cattle', sex: 'female' };

async function arrangeDuplicateTag(writer) {
  await writer.create('animal', { ...COW, name: 'Таргил' });
  const entityId = await writer.create('animal', { ...COW, name: 'Олача' });
  await writer.db
    .insert(rejections)
    .values({ entityId, entityType: 'animal', reason: 'duplicate_tag' });
}

async function arrangeInvalidRecord(writer) {
  const animalId = await writer.create('animal', COW);
  const record = { animalId, type: 'illness', date: '2027-01-10', diagnosis: 'Кашель' };
  const entityId = await writer.create('healthRecord', record);
  await writer.db
    .insert(rejections)
    .values({ entityId, entityType: 'healthRecord', reason: 'invalid_fields' });
}

function renderConflict() {
  return renderApp({ locale: 'ru', arrange: arrangeDuplicateTag, route: { name: 'SyncStatus' } });
}

async function pressLastButton(name) {
  await userEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

async function renameTag(tag) {
  await pressLastButton('Изменить бирку');
  await userEvent.paste(await screen.findByLabelText('Новый номер бирки'), tag);
  await pressLastButton('Сохранить');
}

test('counts the unsent records on Home while offline', async () => {
  await renderApp({ locale: 'ru', arrange: (writer) => writer.create('animal', COW) });

  expect(await screen.findByText('Нет сети · 1 запись отправим позже')).toBeOnTheScreen();
});

test('says on Home that the server failed', async () => {
  await renderApp({ locale: 'ru', api: { 'POST /sync': new StubbedError(500, '') } });

  expect(await screen.findByText('Связь прервалась')).toBeOnTheScreen();
});

test('says that photos stay on the phone once the quota is reached', async () => {
  const id = createId();
  await renderApp({
    locale: 'ru',
    route: { name: 'SyncStatus' },
    arrange: (writer) => writer.db.insert(photos).values({ id, status: 'pending', createdAt: 0 }),
    services: {
      fileStorage: { getFileUri: async () => 'file:///photo.jpg', appendImage: jest.fn() },
    },
    api: {
      'POST /sync': EMPTY_SYNC_RESPONSE,
      [`PUT /photos/${id}`]: new StubbedError(409, { reason: 'photo_quota_exceeded' }),
    },
  });

  expect(await screen.findByText(/^Новые фото хранятся только в этом телефоне/)).toBeOnTheScreen();
});

test('names the other animal that has a duplicate tag', async () => {
  await renderConflict();

  expect(await screen.findByText(/Её уже носит 0042 · Таргил/)).toBeOnTheScreen();
});

test('clears the conflict when the tag is renamed', async () => {
  await renderConflict();

  await renameTag('0043');

  expect(await screen.findByText('Сохранено')).toBeOnTheScreen();
  expect(screen.queryByText('Такая бирка уже есть')).toBeNull();
});

test('refuses a new tag that is also taken', async () => {
  await renderConflict();

  await renameTag(' 0042 ');

  expect(await screen.findByText('Такая бирка уже есть у другого животного')).toBeOnTheScreen();
});

test('removes a rejected animal after a confirmation', async () => {
  await renderConflict();

  await pressLastButton('Удалить запись');
  await screen.findByText('Удалить запись из телефона?');
  await pressLastButton('Удалить запись');

  expect(await screen.findByText('Запись удалена')).toBeOnTheScreen();
  expect(screen.queryByText('0042 · Олача')).toBeNull();
});

test('clears a rejection when the record is corrected in its form', async () => {
  await renderApp({ locale: 'ru', arrange: arrangeInvalidRecord, route: { name: 'SyncStatus' } });

  await pressLastButton('Исправить');
  await userEvent.paste(await screen.findByDisplayValue('Кашель'), 'Бронхит');
  await pressLastButton('Сохранить');

  await screen.findByText('Записи ждут отправки');
  await waitFor(() => expect(screen.queryByText('В записи есть ошибка')).toBeNull());
});
