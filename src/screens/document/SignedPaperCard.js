import { useTranslation } from 'react-i18next';
import { AppText, Button, Card } from '../../components';
import { getPhotoOwnerType } from '../../domain/documentTypes';
import { PhotoGrid } from '../photo/PhotoGrid';
import { useAddPropertyPhoto } from '../photo/useAddPropertyPhoto';

/** Photos of the signed paper, which are appended after issue and leave the document unchanged. */
export function SignedPaperCard({ document, photos }) {
  const { t } = useTranslation('document');
  const { addPhoto, element } = useAddPropertyPhoto(document.propertyId, {
    ownerType: getPhotoOwnerType(document.type),
    ownerId: document.id,
    signedPaper: true,
  });

  return (
    <Card title={t('photo:signedPaper')}>
      {photos.length > 0 ? (
        <PhotoGrid photos={photos} />
      ) : (
        <AppText variant="secondary">{t('signedPaper.empty')}</AppText>
      )}
      <Button
        variant="outline"
        isCompact
        icon="camera-outline"
        label={t('signedPaper.add')}
        onPress={addPhoto}
      />
      {element}
    </Card>
  );
}
