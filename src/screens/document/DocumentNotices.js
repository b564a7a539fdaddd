import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { isPhotoOutstanding } from '../../domain/documentPhotos';
import { REVIEW_OUTCOME_APPEARANCES } from '../review/reviewAppearances';
import { ReviewSection } from '../review/ReviewSection';

/** The notices above a document's PDF. They do not scroll, so what can be long is left to Details. */
export function DocumentNotices({ document, photos, onShowDetails }) {
  const { t } = useTranslation('document');
  const { number, review } = document;
  const settledCount = photos.filter(
    photo => !isPhotoOutstanding(photo),
  ).length;

  return (
    <>
      {review ? (
        <Banner
          title={t(`review:outcomes.${review.outcome}`)}
          onPress={onShowDetails}
          {...REVIEW_OUTCOME_APPEARANCES[review.outcome]}
        />
      ) : (
        <ReviewSection document={document} />
      )}
      {Boolean(number) && settledCount < photos.length && (
        <Banner
          tone="warning"
          icon="images"
          title={t('photos.incomplete', {
            number: settledCount,
            count: photos.length,
          })}
          onPress={onShowDetails}
        />
      )}
    </>
  );
}
