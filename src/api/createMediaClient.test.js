import { createMediaClient } from './createMediaClient.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts an upload that the test drives through `transfer`. */
function startUpload() {
  const controller = new AbortController();
  const transfer = {};
  const upload = ({ signal, onProgress }) =>
    new Promise((resolve, reject) => {
      Object.assign(transfer, { onProgress, resolve });
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
    });
  const services = { apiUrl: 'https://api.floornote.test', files: { upload } };
  const client = createMediaClient({ services, token: 'token', signal: controller.signal });
  const outcome = client.uploadMedia({ path: 'photos/a.jpg' }).catch(({ kind }) => kind);
  return { controller, transfer, outcome };
}

test('times out after 30 seconds without progress', async () => {
  const { outcome } = startUpload();

  jest.advanceTimersByTime(30_000);

  expect(await outcome).toBe('timeout');
});

test('finishes a slow upload that keeps making progress', async () => {
  const { outcome, transfer } = startUpload();

  for (const fraction of [0.25, 0.5, 0.75, 1]) {
    jest.advanceTimersByTime(29_000);
    transfer.onProgress(fraction);
  }
  transfer.resolve({ status: 200, body: '{"mediaKey":"photos/9f1c.jpg"}' });

  expect(await outcome).toBe('photos/9f1c.jpg');
});

test('does not take a Wi-Fi login page for a stored file', async () => {
  const { outcome, transfer } = startUpload();

  transfer.resolve({ status: 200, body: '<html>Guest Wi-Fi</html>' });

  expect(await outcome).toBe('unreachable');
});

test("aborts the transfer with the client's signal", async () => {
  const { controller, outcome } = startUpload();

  controller.abort();

  expect(await outcome).toBe('aborted');
});

test('clears its timer as soon as it is aborted', () => {
  const { controller } = startUpload();

  controller.abort();

  expect(jest.getTimerCount()).toBe(0);
});
