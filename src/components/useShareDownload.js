import { useTranslation } from 'react-i18next';
import { createId } from '../domain/id';
import { useExclusiveTask } from '../hooks/useExclusiveTask';
import { useWorkspace } from '../hooks/useWorkspace';
import { getCacheDirectory } from '../storage/fileCache';
import { useSheets } from './sheets/useSheets';

/**
 * Returns `shareDownload({method?, path, body?, fileName, mimeType})`, which
 * saves a reply of the server and opens the share sheet on it. A failure offers Retry.
 */
export function useShareDownload() {
  const { t } = useTranslation();
  const { client, directory, services } = useWorkspace();
  const sheets = useSheets();
  const { isRunning, runTask } = useExclusiveTask();

  async function downloadAndShare({ fileName, mimeType, ...request }) {
    const filePath = `${getCacheDirectory(directory)}/${createId()}.share`;
    try {
      await client.download({ ...request, filePath, contentType: mimeType });
      await services.share.shareFile({ path: filePath, mimeType, fileName });
    } finally {
      await services.files.remove(filePath);
    }
  }

  async function shareDownload(options) {
    try {
      await runTask(() => downloadAndShare(options));
    } catch (error) {
      const title = t('downloadFailed');
      if (await sheets.showFailure({ title, error, canRetry: true })) {
        await shareDownload(options);
      }
    }
  }

  return { shareDownload, isDownloading: isRunning };
}
