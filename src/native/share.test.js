import { nativeModules } from '../../test/fakes/nativeModules';
import { share } from './share';

const { ReactNativeFs, RNShare } = nativeModules;

const FILE = {
  path: 'pdf/1.pdf',
  mimeType: 'application/pdf',
  fileName: 'WRN-2027-00042.pdf',
};

beforeEach(() => RNShare.open.mockResolvedValue({ success: true }));

test('shares a copy in the cache, under the given name', async () => {
  const copyPath = '/data/Caches/share/WRN-2027-00042.pdf';
  expect(await share.shareFile(FILE)).toBe(true);
  expect(ReactNativeFs.copyFile).toHaveBeenLastCalledWith(
    '/data/Documents/pdf/1.pdf',
    copyPath,
    {},
  );
  expect(RNShare.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ urls: [`file://${copyPath}`] }),
  );
});

test('a file name cannot leave the directory', async () => {
  await share.shareFile({ ...FILE, fileName: '../AB 12/3.zip' });
  expect(ReactNativeFs.copyFile.mock.lastCall[1]).toBe(
    '/data/Caches/share/.._AB_12_3.zip',
  );
});

test('a dismissed sheet returns false', async () => {
  RNShare.open.mockResolvedValue({ success: false });
  expect(await share.shareText({ message: 'https://aplomb.example/s/1' })).toBe(
    false,
  );
});
