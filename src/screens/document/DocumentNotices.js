import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components';
import { isPhotoOutstanding } from '../../domain/documentPhotos';
import { spacing } from '../../theme';
import { DeliveryReminder } from '../followUp/DeliveryReminder';
import { REVIEW_OUTCOME_APPEARANCES } from '../review/reviewAppearances';
import { ReviewSection } from '../review/ReviewSection';

/** The notices above a document's PDF. They do not scroll, so what can be long is left to Details. */
export function DocumentNotices({ document, photos, onShowDetails }) {
  const { t } = useTranslation('document');
  const { number, review } = document;
  const outstandingCount = photos.filter(isPhotoOutstanding).length;

  return (
    <View style={styles.notices}>
      {review ? (
        <Banner
          title={t(`review:outcomes.${review.outcome}`)}
          onPress={onShowDetails}
          {...REVIEW_OUTCOME_APPEARANCES[review.outcome]}
        />
      ) : (
        <ReviewSection document={document} />
      )}
      {Boolean(number) && outstandingCount > 0 && (
        <Banner
          tone="warning"
          icon="images"
          title={t('photos.incomplete', {
            count: outstandingCount,
          })}
          onPress={onShowDetails}
        />
      )}
      <DeliveryReminder document={document} />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    marginTop: spacing.sm,
  },
});
