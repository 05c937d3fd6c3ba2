import { getProfile } from '@yaylov/api-client';

import { dropResponse } from '../sync/testing/faultProxy';
import { setUpTwoPhones } from '../sync/testing/setUpPhones';
import { createSubject } from '../sync/testing/testPhone';

const phones = setUpTwoPhones();

function invalidateAccessToken(phone) {
  const session = phone.manager.getSession();
  session.data = { ...session.data, accessToken: 'expired' };
  return session;
}

test('restores a stored session without a request', async () => {
  const { first } = phones;
  const requestCount = first.proxy.requests.length;

  await first.restart();

  expect(first.manager.getState().status).toBe('signedIn');
  expect(first.proxy.requests).toHaveLength(requestCount);
});

test('shares one refresh between concurrent 401 responses', async () => {
  const { first } = phones;
  const { connection } = invalidateAccessToken(first);

  await Promise.all([getProfile(connection), getProfile(connection), first.sync()]);

  expect(first.proxy.requests.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
});

test('stays signed in when the response to a refresh is lost', async () => {
  const { first } = phones;
  const { connection } = invalidateAccessToken(first);
  first.proxy.interceptOnce('/auth/refresh', dropResponse);

  const response = await getProfile(connection);

  expect(response.status).toBe(200);
});

test.each([500, 429, 401])(
  'stays signed in when a refresh gets a %i that is not a refusal by the API',
  async (status) => {
    const { first } = phones;
    invalidateAccessToken(first);
    first.proxy.interceptOnce('/auth/refresh', async () => ({ status }));

    await expect(first.sync()).rejects.toThrow();

    expect(first.manager.getState().status).toBe('signedIn');
  },
);

test('stays signed out when a refresh completes after the sign-out', async () => {
  const { first } = phones;
  first.proxy.interceptOnce('/auth/refresh', async (_, forward) => {
    const response = await forward();
    await first.manager.signOut();
    return response;
  });

  await first.manager.getSession().refreshAccessToken();

  await first.manager.restore();
  expect(first.manager.getState().status).toBe('signedOut');
});

test('sends a script that was chosen offline after a restart', async () => {
  const { first, second } = phones;
  first.proxy.interceptor = async () => ({ status: 500 });
  await first.manager.getSession().saveLanguage({ language: 'uz', uzbekScript: 'cyrillic' });
  await first.restart();
  first.proxy.interceptor = null;

  await first.manager.getSession().refreshProfile();

  await second.manager.getSession().refreshProfile();
  expect(second.manager.getState().profile.uzbekScript).toBe('cyrillic');
});

test('shows none of the previous account to the next one', async () => {
  const { first } = phones;
  await first.addAnimal();

  await first.manager.signOut();
  await first.signIn(createSubject());

  expect(await first.listAnimals()).toEqual([]);
});
