import { useTranslation } from 'react-i18next';
import { toProblem } from '../../domain/appError';

/** Returns a function from an error of the camera, the gallery or storage to a sentence. */
export function usePhotoErrorMessage() {
  const { t } = useTranslation('photo');

  return error => t([`failure.${toProblem(error).code}`, 'failure.other']);
}
