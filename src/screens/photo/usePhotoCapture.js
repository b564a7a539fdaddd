import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheets } from '../../components';
import { FullScreenModal } from '../../components/FullScreenModal';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useSettings } from '../../hooks/useSettings';
import { useWorkspace } from '../../hooks/useWorkspace';
import {
  importCameraPhoto,
  importGalleryPhoto,
} from '../../storage/importPhoto';
import { CameraScreen } from './CameraScreen';
import { PhotoReviewScreen } from './PhotoReviewScreen';
import { usePhotoErrorMessage } from './usePhotoErrorMessage';

const CLOSED = { isCameraOpen: false };
const VIEWFINDER = { isCameraOpen: true };

/**
 * Takes photos one at a time, each with a review. Render `element` anywhere on the screen.
 *
 * @param {object} options
 * @param {(photo: object) => unknown} options.onAdd Stores an accepted local photo. If it rejects, the review stays open.
 * @param {number} [options.remainingCount] How many more photos may be added.
 * @param {string} [options.reviewNote]
 * @param {() => unknown} [options.onCameraDenied] Replaces the default, which reviews one gallery photo.
 */
export function usePhotoCapture({
  onAdd,
  remainingCount = Infinity,
  reviewNote,
  onCameraDenied,
}) {
  const { t } = useTranslation('photo');
  const workspace = useWorkspace();
  const { gallery, permissions } = workspace.services;
  const { timeZone } = useSettings();
  const sheets = useSheets();
  const getErrorMessage = usePhotoErrorMessage();
  const { isRunning, runTask } = useExclusiveTask();
  const [{ isCameraOpen, reviewedPhoto, errorMessage }, setState] =
    useState(CLOSED);
  const isOpen = isCameraOpen || reviewedPhoto !== undefined;

  const close = () => setState(CLOSED);
  const reviewPhoto = photo =>
    setState(state => ({
      isCameraOpen: state.isCameraOpen,
      reviewedPhoto: photo,
    }));

  function runStep(step) {
    return runTask(async () => {
      try {
        await step();
      } catch (error) {
        const message = getErrorMessage(error);
        // iOS cannot present a sheet over the modal.
        if (isOpen) {
          setState(state => ({ ...state, errorMessage: message }));
        } else {
          await sheets.showFailure({
            title: t('failure.title', { count: 1 }),
            message,
          });
        }
      }
    });
  }

  async function pickFromGallery() {
    const [pickedPhoto] = await gallery.pickPhotos({ limit: 1 });
    if (pickedPhoto) {
      reviewPhoto(
        await importGalleryPhoto(workspace, pickedPhoto.uri, timeZone),
      );
    }
  }

  async function takePhoto(capturePhoto) {
    const { uri } = await capturePhoto();
    reviewPhoto(await importCameraPhoto(workspace, uri, timeZone));
  }

  async function acceptPhoto({ photo, takesAnother }) {
    await onAdd(photo);
    setState(takesAnother ? VIEWFINDER : CLOSED);
  }

  async function openCamera() {
    if ((await permissions.request('camera')) === 'granted') {
      setState(VIEWFINDER);
    } else {
      await (onCameraDenied ?? pickFromGallery)();
    }
  }

  const element = isOpen && (
    <FullScreenModal label={t('add')} onClose={close}>
      {reviewedPhoto ? (
        <PhotoReviewScreen
          photo={reviewedPhoto}
          note={reviewNote}
          canTakeAnother={isCameraOpen && remainingCount > 1}
          isBusy={isRunning}
          errorMessage={errorMessage}
          onAccept={choice => runStep(() => acceptPhoto(choice))}
          onRetake={() => setState({ isCameraOpen })}
          onClose={close}
        />
      ) : (
        <CameraScreen
          isBusy={isRunning}
          errorMessage={errorMessage}
          onShutter={capturePhoto => runStep(() => takePhoto(capturePhoto))}
          onOpenGallery={() => runStep(pickFromGallery)}
          onClose={close}
        />
      )}
    </FullScreenModal>
  );

  return { addPhoto: () => runStep(openCamera), element };
}
