import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheets } from '../../components';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useSettings } from '../../hooks/useSettings';
import { useWorkspace } from '../../hooks/useWorkspace';
import { importGalleryPhoto } from '../../storage/importPhoto';
import { usePhotoErrorMessage } from './usePhotoErrorMessage';

/**
 * Adds up to `remainingCount` gallery photos at once, calling `onAdd(photo)` as each is stored.
 * One unreadable file does not stop the others. `progress` is `{number, total}` during the import.
 */
export function useGalleryImport({ onAdd, remainingCount }) {
  const { t } = useTranslation('photo');
  const workspace = useWorkspace();
  const { timeZone } = useSettings();
  const sheets = useSheets();
  const getErrorMessage = usePhotoErrorMessage();
  const { runTask } = useExclusiveTask();
  const [progress, setProgress] = useState(null);

  async function showFailure(count, message) {
    await sheets.showFailure({ title: t('failure.title', { count }), message });
  }

  async function importPhotos(pickedPhotos) {
    // Some Android galleries ignore the picker's limit.
    const acceptedPhotos = pickedPhotos.slice(0, remainingCount);
    const messages = pickedPhotos
      .slice(remainingCount)
      .map(() => t('failure.limit'));
    for (const [index, { uri }] of acceptedPhotos.entries()) {
      setProgress({ number: index + 1, total: acceptedPhotos.length });
      try {
        onAdd(await importGalleryPhoto(workspace, uri, timeZone));
      } catch (error) {
        messages.push(getErrorMessage(error));
      }
    }
    setProgress(null);
    if (messages.length > 0) {
      await showFailure(messages.length, [...new Set(messages)].join(' '));
    }
  }

  const importFromGallery = () =>
    runTask(() =>
      workspace.services.gallery
        .pickPhotos({ limit: remainingCount })
        .then(importPhotos, error => showFailure(1, getErrorMessage(error))),
    );

  return { importFromGallery, progress };
}
