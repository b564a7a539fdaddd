import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ButtonRow,
  FieldCard,
  ProgressBar,
  useField,
  useSheets,
} from '../../components';
import constraints from '../../domain/constraints.gen.json';
import { useDevicePermission } from '../../hooks/useDevicePermission';
import { PhotoEditSheet } from './PhotoEditSheet';
import { PhotoGrid } from './PhotoGrid';
import { useGalleryImport } from './useGalleryImport';
import { useOpenPhotoViewer } from './useOpenPhotoViewer';
import { usePhotoCapture } from './usePhotoCapture';

const MAX_PHOTO_COUNT = constraints.DocumentCore.photos.maxItems;

/** A form field whose value is an array of local photos. It takes the options of `useField`. */
export function PhotoField({ name = 'photos', validate, ...props }) {
  const { t } = useTranslation('photo');
  const form = useFormContext();
  const sheets = useSheets();
  const openPhotoViewer = useOpenPhotoViewer();
  const cameraPermission = useDevicePermission('camera');
  const [editedPhotoId, setEditedPhotoId] = useState(null);
  const {
    value: photos,
    onChange,
    error,
    isRequired,
  } = useField({
    name,
    validate: (...args) =>
      progress ? t('field.stillAdding') : validate?.(...args),
    ...props,
  });
  const remainingCount = MAX_PHOTO_COUNT - photos.length;
  const editedIndex = photos.findIndex(photo => photo.id === editedPhotoId);

  // An import outlasts the render that started it, so `photos` can be stale.
  const updatePhotos = update => onChange(update(form.getValues(name)));
  const appendPhoto = photo => updatePhotos(current => [...current, photo]);

  const { importFromGallery, progress } = useGalleryImport({
    onAdd: appendPhoto,
    remainingCount,
  });
  const capture = usePhotoCapture({
    onAdd: appendPhoto,
    remainingCount,
    onCameraDenied: importFromGallery,
  });

  function changeCaption(caption) {
    updatePhotos(current =>
      current.map(photo =>
        photo.id === editedPhotoId ? { ...photo, caption } : photo,
      ),
    );
  }

  async function removePhoto(photoId) {
    const isConfirmed = await sheets.confirm({
      icon: 'trash-outline',
      title: t('field.removeTitle'),
      message: t('field.removeMessage'),
      confirmLabel: t('field.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      updatePhotos(current => current.filter(photo => photo.id !== photoId));
    }
  }

  function closeEditSheet(choice) {
    setEditedPhotoId(null);
    if (choice === 'view') {
      openPhotoViewer(photos, photos[editedIndex]);
    } else if (choice === 'remove') {
      removePhoto(editedPhotoId);
    }
  }

  function renderControls() {
    if (progress) {
      const label = t('field.adding', progress);
      return (
        <>
          <AppText variant="secondary">{label}</AppText>
          <ProgressBar
            label={label}
            fraction={progress.number / progress.total}
          />
        </>
      );
    }
    if (remainingCount <= 0) {
      return (
        <AppText variant="secondary">
          {t('field.limitReached', { maximum: MAX_PHOTO_COUNT })}
        </AppText>
      );
    }
    return (
      <ButtonRow>
        <Button
          variant="outline"
          isCompact
          icon="camera-outline"
          label={t('add')}
          onPress={capture.addPhoto}
        />
        <Button
          variant="outline"
          isCompact
          icon="images-outline"
          label={t('field.gallery')}
          onPress={importFromGallery}
        />
      </ButtonRow>
    );
  }

  return (
    <FieldCard
      label={t('field.label')}
      icon="camera-outline"
      note={t('field.count', { number: photos.length, total: MAX_PHOTO_COUNT })}
      hint={photos.length > 0 ? t('field.hint') : undefined}
      error={error}
      isRequired={isRequired}
      {...props}
    >
      {photos.length > 0 && (
        <PhotoGrid
          photos={photos}
          onPressPhoto={photo => setEditedPhotoId(photo.id)}
        />
      )}
      {renderControls()}
      {cameraPermission.status === 'blocked' && (
        <Button
          variant="text"
          isCompact
          icon="settings-outline"
          label={t('field.allowCamera')}
          onPress={() => cameraPermission.openSettings()}
        />
      )}
      {capture.element}
      {editedIndex >= 0 && (
        <PhotoEditSheet
          photo={photos[editedIndex]}
          title={t('photoNumber', { number: editedIndex + 1 })}
          onChangeCaption={changeCaption}
          onClose={closeEditSheet}
        />
      )}
    </FieldCard>
  );
}
