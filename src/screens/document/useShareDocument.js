import { useTranslation } from 'react-i18next';
import { createId } from '../../domain/id';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useSettings } from '../../hooks/useSettings';
import { useWorkspace } from '../../hooks/useWorkspace';
import { createFormatters } from '../../i18n/formatters';
import { useCreateShareMutation } from '../../store/shareQueries';
import { loadPdfFile } from '../../sync/downloadFiles';
import { useRetryingTask } from './useRetryingTask';

/** Returns the two ways to share a numbered document, each as `{run, isRunning}`. */
export function useShareDocument(document) {
  const { t, i18n } = useTranslation('document');
  const runWithRetry = useRetryingTask();
  const workspace = useWorkspace();
  const settings = useSettings();
  const [createShare] = useCreateShareMutation();
  const pdfTask = useExclusiveTask();
  const linkTask = useExclusiveTask();
  const { id: documentId, propertyId, number } = document;
  const { share } = workspace.services;

  async function sharePdf() {
    const isShared = await runWithRetry(
      async () =>
        share.shareFile({
          path: await loadPdfFile(workspace, document),
          mimeType: 'application/pdf',
          fileName: `${number}.pdf`,
        }),
      { icon: 'document-outline', title: t('share.pdfFailed') },
    );
    if (isShared) {
      const event = {
        id: createId(),
        propertyId,
        documentId,
        type: 'pdfShared',
      };
      await runWithRetry(() => workspace.actions.recordDocumentEvent(event), {
        title: t('share.notRecorded'),
      });
    }
  }

  // The message is for the recipient, so it is in the language of the document.
  function composeMessage({ url, expiresAt }) {
    const { documentLanguage, timeZone, name } = settings;
    const translate = i18n.getFixedT(documentLanguage, 'document');
    const title = `${translate(`common:documentTypes.${document.type}`)} ${number}`;
    const date = createFormatters(documentLanguage, timeZone).formatDate(
      expiresAt,
    );
    return {
      title,
      message: translate('share.message', {
        organisation: name,
        title,
        date,
        url,
      }),
    };
  }

  async function shareLink() {
    // A retry keeps the ID, so a lost reply does not create a second link.
    const body = { id: createId(), context: workspace.getFieldContext() };
    await runWithRetry(
      async () =>
        share.shareText(
          composeMessage(await createShare({ documentId, ...body }).unwrap()),
        ),
      { icon: 'link-outline', title: t('share.linkFailed') },
    );
  }

  return {
    sharePdf: {
      run: () => pdfTask.runTask(sharePdf),
      isRunning: pdfTask.isRunning,
    },
    shareLink: {
      run: () => linkTask.runTask(shareLink),
      isRunning: linkTask.isRunning,
    },
  };
}
