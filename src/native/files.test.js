import { DeviceEventEmitter } from 'react-native';
import { nativeModules } from '../../test/fakes/nativeModules';
import { files } from './files';

const { ReactNativeBlobUtil, ReactNativeFs } = nativeModules;

const DOWNLOAD = {
  url: 'https://aplomb.example/documents/preview',
  path: 'pdf/a.pdf',
  onProgress: () => {},
};

function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}

/** Makes the next download report `byteCount` received bytes, then succeed. */
function mockDownload(byteCount) {
  ReactNativeBlobUtil.fetchBlob.mockImplementationOnce(
    (_options, taskId, ...parameters) =>
      setTimeout(() => {
        DeviceEventEmitter.emit('ReactNativeBlobUtilProgress', {
          taskId,
          written: byteCount,
          total: byteCount,
        });
        parameters.at(-1)(null, 'path', '', { status: 200, headers: {} });
      }),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  ReactNativeFs.exists.mockResolvedValue(false);
  ReactNativeFs.getFSInfo.mockResolvedValue({ freeSpace: 1e9 });
  ReactNativeFs.stat.mockResolvedValue({ size: 100 });
});

test('a write creates its directory, outside backups', async () => {
  await files.writeText('officer/drafts/a.json', 'é');
  expect(ReactNativeFs.mkdir).toHaveBeenCalledWith(
    '/data/Documents/officer/drafts',
    {
      NSURLIsExcludedFromBackupKey: true,
    },
  );
});

test('text is read as it was written', async () => {
  await files.writeText('a.json', 'é محمد 😀');
  const [, base64] = ReactNativeFs.writeFile.mock.lastCall;
  ReactNativeFs.readFile.mockResolvedValueOnce(base64);
  expect(await files.readText('a.json')).toBe('é محمد 😀');
});

test('bytes are read as they were written', async () => {
  const bytes = Uint8Array.of(0, 127, 128, 255);
  await files.writeBytes('a.jpg', bytes);
  const [, base64] = ReactNativeFs.writeFile.mock.lastCall;
  ReactNativeFs.readFile.mockResolvedValueOnce(base64);
  expect(await files.readBytes('a.jpg')).toEqual(bytes);
});

test.each([
  ['RNFS', 'write failed: ENOSPC (No space left on device)', 'disk_full'],
  [
    'ENOENT',
    'ENOENT: open failed: ENOSPC (No space left on device)',
    'disk_full',
  ],
  ['NSCocoaErrorDomain:640', 'The volume is out of space.', 'disk_full'],
  ['ENOENT', 'ENOENT: no such file or directory', 'not_found'],
  ['NSCocoaErrorDomain:260', 'There is no such file.', 'not_found'],
  ['NSCocoaErrorDomain:513', 'No permission.', 'NSCocoaErrorDomain:513'],
])(
  'the native error %s (%s) has code %s',
  async (nativeCode, message, code) => {
    ReactNativeFs.copyFile.mockRejectedValueOnce(
      createNativeError(nativeCode, message),
    );
    await expect(
      files.importFile('file:///tmp/a.jpg', 'a.jpg'),
    ).rejects.toMatchObject({ code });
  },
);

test('a write that iOS reports as ENOENT on a full disk is disk_full', async () => {
  ReactNativeFs.getFSInfo.mockResolvedValue({ freeSpace: 4096 });
  ReactNativeFs.writeFile.mockRejectedValueOnce(
    createNativeError('ENOENT', 'ENOENT: no such file or directory'),
  );
  await expect(files.writeText('a.json', '{}')).rejects.toMatchObject({
    code: 'disk_full',
  });
});

test.each([
  ['file:///tmp/My%20register.csv', '/tmp/My register.csv'],
  [
    'content://documents/primary%3Aa.csv',
    'content://documents/primary%3Aa.csv',
  ],
])('%s is imported from %s', async (uri, expectedSource) => {
  await files.importFile(uri, 'a.csv');
  expect(ReactNativeFs.copyFile).toHaveBeenCalledWith(
    expectedSource,
    '/data/Documents/a.csv',
    {},
  );
});

test('an absent directory lists as empty', async () => {
  expect(await files.list('drafts')).toEqual([]);
});

test('an entry has its name, size and modification time', async () => {
  ReactNativeFs.exists.mockResolvedValue(true);
  ReactNativeFs.readDir.mockResolvedValueOnce([
    { name: 'a.jpg', size: 12, mtime: 1700000000 },
  ]);
  expect(await files.list('photos')).toEqual([
    { name: 'a.jpg', size: 12, modifiedAt: 1700000000000 },
  ]);
});

test('removing an absent file does nothing', async () => {
  await files.remove('a.jpg');
  expect(ReactNativeFs.unlink).not.toHaveBeenCalled();
});

test('an upload part has the shape that FormData takes', async () => {
  ReactNativeFs.exists.mockResolvedValue(true);
  const actual = await files.createUploadPart('a.jpg', {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
  });
  expect(actual).toEqual({
    uri: 'file:///data/Documents/a.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

test('an upload part of a missing file is not_found', async () => {
  await expect(files.createUploadPart('a.jpg', {})).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a download reports the status and content type, in any letter case', async () => {
  const reply = {
    status: 422,
    headers: { 'content-type': 'application/problem+json' },
  };
  ReactNativeBlobUtil.fetchBlob.mockImplementationOnce((...parameters) =>
    setTimeout(parameters.at(-1), 0, null, 'path', '', reply),
  );
  const actual = await files.download({
    ...DOWNLOAD,
    method: 'POST',
    body: '{}',
  });
  expect(actual).toEqual({
    status: 422,
    contentType: 'application/problem+json',
  });
});

test('a download reports its progress', async () => {
  const onProgress = jest.fn();
  mockDownload(100);
  await files.download({ ...DOWNLOAD, onProgress });
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test('a download whose file is shorter than the reply fails', async () => {
  mockDownload(250);
  await expect(files.download(DOWNLOAD)).rejects.toThrow('100 of 250 bytes');
});

test('an abort cancels a download', async () => {
  const controller = new AbortController();
  ReactNativeBlobUtil.fetchBlob.mockImplementationOnce(() =>
    setTimeout(() => controller.abort()),
  );
  await expect(
    files.download({ ...DOWNLOAD, signal: controller.signal }),
  ).rejects.toThrow('canceled');
  expect(ReactNativeBlobUtil.cancelRequest).toHaveBeenCalledTimes(1);
});
