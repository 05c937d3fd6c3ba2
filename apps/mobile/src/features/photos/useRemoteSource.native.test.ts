import { onlineManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useRemoteSource } from './useRemoteSource';

const mockTokens = { accessToken: 'expired', getAccessToken: async () => 'fresh' };

jest.mock('../../session', () => ({ useAccessToken: () => mockTokens }));
jest.mock('../../services', () => ({ useServices: () => ({ apiUrl: 'https://api.test' }) }));

async function renderFailedSource() {
  const { result } = await renderHook(() => useRemoteSource('photo-id', 'thumbnail'));
  const firstSource = result.current.source;
  await act(() => result.current.reportFailure());
  return { result, firstSource };
}

test('retries with a fresh token under the same cache key', async () => {
  const { result, firstSource } = await renderFailedSource();

  await waitFor(() => expect(result.current.attemptIndex).toBe(1));

  expect(result.current.source).toEqual({
    ...firstSource,
    headers: { Authorization: 'Bearer fresh' },
  });
});

test('retries an offline failure when the connection returns', async () => {
  onlineManager.setOnline(false);
  const { result } = await renderFailedSource();

  await act(() => onlineManager.setOnline(true));

  await waitFor(() => expect(result.current.attemptIndex).toBe(1));
});
