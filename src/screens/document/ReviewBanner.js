import { useTranslation } from 'react-i18next';
import { AppText, Banner } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';

const APPEARANCES = {
  accepted: { tone: 'success', icon: 'checkmark-circle' },
  correctionRequested: { tone: 'warning', icon: 'chatbox-ellipses' },
};

/** The supervisor's decision on a compliance report. With `onPress` it shows the outcome alone. */
export function ReviewBanner({ review, onPress }) {
  const { t } = useTranslation('document');
  const { formatDateTime } = useFormatters();
  const appearance = APPEARANCES[review.outcome];
  const title = t(`review.${review.outcome}`);

  if (onPress) {
    return <Banner title={title} onPress={onPress} {...appearance} />;
  }
  return (
    <Banner
      title={title}
      message={`${review.officer.fullName} · ${formatDateTime(review.reviewedAt)}`}
      {...appearance}
    >
      {Boolean(review.comment) && (
        <AppText color={appearance.tone}>{review.comment}</AppText>
      )}
    </Banner>
  );
}
