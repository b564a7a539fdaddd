import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  ListRow,
  ProgressBar,
  RowGroup,
  showToast,
  useSheets,
} from '../../components';
import { isPhotoOutstanding } from '../../domain/documentPhotos';
import { useActions } from '../../hooks/useActions';
import { usePermission } from '../../hooks/usePermission';
import { useProblemMessage } from '../../hooks/useProblemMessage';
import { useProfile } from '../../hooks/useProfile';
import { PhotoGrid } from '../photo/PhotoGrid';
import { PHOTO_STATUS_APPEARANCES } from '../photo/photoStatuses';

// A pending photo is still on its way from this phone.
const STALLED_STATUSES = ['failed', 'abandoned', 'missing'];

function StalledPhotoRow({ document, photo, number }) {
  const { t } = useTranslation('document');
  const sheets = useSheets();
  const actions = useActions();
  const getProblemMessage = useProblemMessage();
  const isAuthor = useProfile().id === document.officerId;
  const isSupervisor = usePermission('supervise');
  const title = t('photo:photoNumber', { number });

  async function declareLost() {
    const isConfirmed = await sheets.confirm({
      icon: 'image-outline',
      title: t('photos.lossTitle', { number }),
      message: t('photos.lossMessage'),
      confirmLabel: t('photos.lossConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await actions.recordPhotoLoss({
        propertyId: document.propertyId,
        documentId: document.id,
        photoId: photo.id,
      });
      showToast(t('photos.lossRecorded'));
    } catch (error) {
      await sheets.showFailure({ title: t('common:form.saveFailed'), error });
    }
  }

  return (
    <ListRow
      title={title}
      subtitle={
        photo.syncProblem
          ? getProblemMessage(photo.syncProblem)
          : t(`photo:statuses.${photo.syncStatus}`)
      }
      accessory={
        (isAuthor || isSupervisor) && (
          <Button
            variant="text"
            tone="danger"
            isCompact
            label={t('photos.declareLost')}
            aria-label={`${t('photos.declareLost')}, ${title}`}
            onPress={declareLost}
          />
        )
      }
      {...PHOTO_STATUS_APPEARANCES[photo.syncStatus]}
    />
  );
}

/** The photos that an issued document lists, from `listDocumentPhotos`, and those still outstanding. */
export function DocumentPhotosCard({ document, photos }) {
  const { t } = useTranslation('document');
  const outstandingCount = photos.filter(isPhotoOutstanding).length;
  const progressLabel = t('photos.incomplete', {
    count: outstandingCount,
  });
  const stalledPhotos = photos.filter(photo =>
    STALLED_STATUSES.includes(photo.syncStatus),
  );

  return (
    <Card title={t('photo:field.label')}>
      {outstandingCount > 0 && (
        <>
          <AppText variant="secondary">{progressLabel}</AppText>
          <ProgressBar
            label={progressLabel}
            fraction={1 - outstandingCount / photos.length}
          />
        </>
      )}
      <PhotoGrid photos={photos} />
      {Boolean(document.number) && stalledPhotos.length > 0 && (
        <RowGroup>
          {stalledPhotos.map(photo => (
            <StalledPhotoRow
              key={photo.id}
              document={document}
              photo={photo}
              number={photos.indexOf(photo) + 1}
            />
          ))}
        </RowGroup>
      )}
    </Card>
  );
}
