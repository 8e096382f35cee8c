import { File, Paths, UploadType } from 'expo-file-system';
import { files } from './files.js';
import { downloadFile, uploadFile } from './fileTransfers.js';

const TRANSFER = {
  url: 'https://api.example.com/media',
  path: 'media/a.jpg',
  headers: { Authorization: 'Bearer token' },
};

afterEach(async () => {
  jest.restoreAllMocks();
  await files.remove('media');
});

describe('uploadFile', () => {
  async function mockUpload(runTask) {
    const source = new File(Paths.cache, 'capture.jpg');
    await source.write('photo');
    await files.importFile(source.uri, TRANSFER.path);
    return jest
      .spyOn(File.prototype, 'createUploadTask')
      .mockImplementation((_url, options) => ({ uploadAsync: async () => runTask(options) }));
  }

  test('sends the multipart field "file" in a foreground session', async () => {
    const createUploadTask = await mockUpload(() => ({ status: 200, body: '{}' }));

    await uploadFile(TRANSFER);

    expect(createUploadTask).toHaveBeenCalledWith(
      TRANSFER.url,
      expect.objectContaining({
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        sessionType: 'foreground',
        headers: TRANSFER.headers,
      }),
    );
  });

  test('resolves to the status and body of an error response', async () => {
    await mockUpload(() => ({ status: 413, body: '{"code":"too_large"}', headers: {} }));

    expect(await uploadFile(TRANSFER)).toEqual({ status: 413, body: '{"code":"too_large"}' });
  });

  test('reports progress as a fraction', async () => {
    await mockUpload((options) => {
      options.onProgress({ bytesSent: 25, totalBytes: 100 });
      return { status: 200, body: '{}' };
    });
    const onProgress = jest.fn();

    await uploadFile({ ...TRANSFER, onProgress });

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  test('rejects a missing file', async () => {
    await expect(uploadFile(TRANSFER)).rejects.toThrow('path does not exist: media/a.jpg');
  });
});

describe('downloadFile', () => {
  function mockDownload(runTask) {
    jest.spyOn(File, 'createDownloadTask').mockImplementation((_url, destination, options) => ({
      downloadAsync: () => runTask(destination, options),
    }));
  }

  test('stores a complete response at the path', async () => {
    mockDownload(async (destination) => destination.write('plan'));

    expect(await downloadFile(TRANSFER)).toEqual({ status: 200 });
    expect(await new File(files.getUri(TRANSFER.path)).text()).toBe('plan');
  });

  test.each([
    ['iOS', 'Unable to download a file: server returned HTTP 401'],
    [
      'Android',
      "Call to function 'FileSystemDownloadTask.start' has been rejected.\n→ Caused by: Unable to download a file: Unable to download a file: HTTP 401",
    ],
  ])('resolves to the status of an error response on %s', async (_platform, message) => {
    mockDownload(() => Promise.reject(new Error(message)));

    expect(await downloadFile(TRANSFER)).toEqual({ status: 401 });
  });

  test('leaves no file when the body is cut', async () => {
    mockDownload(async (destination) => {
      await destination.write('pl');
      throw new Error('Unable to download a file: unexpected end of stream');
    });

    await expect(downloadFile(TRANSFER)).rejects.toThrow('unexpected end of stream');

    expect(await files.exists(TRANSFER.path)).toBe(false);
    expect(Paths.cache.list()).toEqual([]);
  });

  test('rejects on abort although the native task never settles', async () => {
    mockDownload(() => new Promise(() => {}));
    const controller = new AbortController();

    const download = downloadFile({ ...TRANSFER, signal: controller.signal });
    controller.abort();

    await expect(download).rejects.toThrow('aborted');
  });

  test('reports progress as 0 while the length is unknown', async () => {
    mockDownload(async (destination, options) => {
      options.onProgress({ bytesWritten: 8192, totalBytes: -1 });
      await destination.write('plan');
    });
    const onProgress = jest.fn();

    await downloadFile({ ...TRANSFER, onProgress });

    expect(onProgress).toHaveBeenCalledWith(0);
  });
});
