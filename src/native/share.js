import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { removeIfPresent, resolvePath } from './files';

/** On Android the library's FileProvider exposes only the cache directory. */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;
const UNSAFE_NAME_CHARACTERS = /[^\w.-]+/g;

async function openShareSheet(options) {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success;
}

export const share = {
  /** The copy stays until the next share, because the receiving app reads it later. */
  async shareFile({ path, mimeType, fileName }) {
    const copyPath = `${SHARE_DIRECTORY}/${fileName.replace(UNSAFE_NAME_CHARACTERS, '_')}`;
    await removeIfPresent(SHARE_DIRECTORY);
    await mkdir(SHARE_DIRECTORY);
    await copyFile(resolvePath(path), copyPath);
    return openShareSheet({ url: `file://${copyPath}`, type: mimeType });
  },

  shareText: ({ message, title }) =>
    openShareSheet({ message, title, subject: title }),
};
