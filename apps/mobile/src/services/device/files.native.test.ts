// jest-expo backs expo-file-system's classes with the library's own in-memory mock.
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { documents } from './documents';
import { fileStorage } from './fileStorage';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function createTemporaryFile(content) {
  const file = new File(Paths.cache, 'temporary');
  file.create({ overwrite: true });
  await file.write(content);
  return file.uri;
}

test('saves a file into a directory that does not exist yet', async () => {
  await fileStorage.saveFile(await createTemporaryFile('photo'), 'account/photos/1.jpg');

  const uri = await fileStorage.getFileUri('account/photos/1.jpg');
  expect(await new File(uri).text()).toBe('photo');
});

test('deletes a directory with its files', async () => {
  await fileStorage.saveFile(await createTemporaryFile('photo'), 'account/photos/2.jpg');

  await fileStorage.deleteDirectory('account');

  expect(await fileStorage.getFileUri('account/photos/2.jpg')).toBeNull();
});

test('accepts the deletion of a missing file', async () => {
  await expect(fileStorage.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

test('reads the bytes of a picked document', async () => {
  const uri = await createTemporaryFile('tag');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'herd.csv', size: 3 }],
  });

  const document = await documents.pickDocument();

  expect([...(await document.readBytes())]).toEqual([116, 97, 103]);
});

test('shares the latest content under a repeated file name', async () => {
  await documents.shareFile({ name: 'herd.csv', mimeType: 'text/csv', content: 'previous' });

  await documents.shareFile({ name: 'herd.csv', mimeType: 'text/csv', content: 'latest' });

  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('latest');
});

test('deletes its copy of a shared file', async () => {
  await documents.shareFile({ name: 'herd.csv', mimeType: 'text/csv', content: 'tag' });

  await documents.deleteSharedFiles();

  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
});

test('shares a printed PDF under the given name', async () => {
  printToFileAsync.mockResolvedValue({ uri: await createTemporaryFile('pdf') });

  await documents.sharePdf('register.pdf', '<p>Register</p>');

  expect(shareAsync.mock.lastCall[0]).toMatch(/\/register\.pdf$/);
});
