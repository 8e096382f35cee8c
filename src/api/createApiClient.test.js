import { AxiosError } from 'axios';
import { createApiClient } from './createApiClient.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  { elapsedMs: 29_999, expectedKind: 'unreachable' },
  { elapsedMs: 30_000, expectedKind: 'timeout' },
])('classifies a network error after $elapsedMs ms as $expectedKind', async (testCase) => {
  async function httpAdapter() {
    jest.advanceTimersByTime(testCase.elapsedMs);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  }
  const api = createApiClient({ services: { apiUrl: 'https://api.floornote.test', httpAdapter } });

  await expect(api.getPullPage({})).rejects.toMatchObject({ kind: testCase.expectedKind });
});
