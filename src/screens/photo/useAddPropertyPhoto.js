import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { useActions } from '../../hooks/useActions';
import { usePhotoCapture } from './usePhotoCapture';

/**
 * Returns `{addPhoto, element}`, which append a photo to a case for good.
 *
 * @param {{ownerType: string, ownerId?: string, signedPaper?: boolean}} [owner] Defaults to the property.
 */
export function useAddPropertyPhoto(
  propertyId,
  owner = { ownerType: 'property' },
) {
  const { t } = useTranslation('photo');
  const actions = useActions();

  return usePhotoCapture({
    reviewNote: t('review.finalNote'),
    async onAdd(photo) {
      await actions.addPhoto({ ...photo, propertyId, ...owner });
      showToast(t('added'));
    },
  });
}
