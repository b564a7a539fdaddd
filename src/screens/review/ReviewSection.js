import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, Banner, Button } from '../../components';
import { useClockSkewText } from '../../hooks/useClockSkewText';
import { useFormatters } from '../../hooks/useFormatters';
import { usePermission } from '../../hooks/usePermission';
import { REVIEW_OUTCOME_APPEARANCES } from './reviewAppearances';

function ReviewBanner({ review }) {
  const { t } = useTranslation('review');
  const { formatDate } = useFormatters();
  const appearance = REVIEW_OUTCOME_APPEARANCES[review.outcome];
  return (
    <Banner
      title={t(`outcomes.${review.outcome}`)}
      message={t('reviewedBy', {
        name: review.officer.fullName,
        date: formatDate(review.reviewedAt),
      })}
      {...appearance}
    >
      {Boolean(review.comment) && (
        <AppText color={appearance.tone}>{review.comment}</AppText>
      )}
    </Banner>
  );
}

function FlagBanner({ flag, document }) {
  const { t } = useTranslation('review');
  const formatClockSkew = useClockSkewText();
  const title =
    flag === 'clockSkew'
      ? formatClockSkew(document.clockSkewSeconds)
      : t(`flags.${flag}.title`);
  return (
    <Banner
      tone="warning"
      icon="flag"
      title={title}
      message={t(`flags.${flag}.message`)}
    />
  );
}

/** An issued document's review and, for a supervisor, its flags and the way to review it. */
export function ReviewSection({ document }) {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const isSupervisor = usePermission('supervise');

  return (
    <>
      {document.review && <ReviewBanner review={document.review} />}
      {isSupervisor &&
        document.flags?.map(flag => (
          <FlagBanner key={flag} flag={flag} document={document} />
        ))}
      {isSupervisor && document.state === 'submitted' && (
        <Button
          icon="checkmark-done-outline"
          label={t('form.open')}
          onPress={() =>
            navigation.navigate('ReviewForm', {
              documentId: document.id,
              number: document.number,
            })
          }
        />
      )}
    </>
  );
}
