import { useTranslation } from 'react-i18next';
import { Pill } from '../../components';
import { isInEffect } from '../../domain/followUp';
import { REVIEW_OUTCOME_APPEARANCES } from '../review/reviewAppearances';
import { FOLLOW_UP_APPEARANCES } from './caseAppearances';

/** The most pressing status of a document or event: its sync, then its follow-up or review, then its state. */
export function RecordStatusPill({ record }) {
  const { t } = useTranslation('case');
  const { syncStatus, followUpStatus, correctedById, review, state } = record;

  if (!isInEffect(record)) {
    return <Pill tone="danger" icon="alert-circle" label={t('sync.refused')} />;
  }
  if (syncStatus === 'pending') {
    return (
      <Pill tone="warning" icon="cloud-upload" label={t('sync.pending')} />
    );
  }
  const status = correctedById ? 'corrected' : followUpStatus;
  if (status) {
    return (
      <Pill
        label={t(`common:followUpStatuses.${status}`)}
        {...FOLLOW_UP_APPEARANCES[status]}
      />
    );
  }
  if (review) {
    return (
      <Pill
        label={t(`review:outcomes.${review.outcome}`)}
        {...REVIEW_OUTCOME_APPEARANCES[review.outcome]}
      />
    );
  }
  return state ? (
    <Pill
      tone="success"
      icon="checkmark-circle"
      label={t(`common:documentStates.${state}`)}
    />
  ) : null;
}
