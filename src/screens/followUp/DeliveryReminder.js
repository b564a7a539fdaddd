import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { isFollowUpOpen, isInEffect } from '../../domain/followUp';
import { canRecordDelivery } from '../../domain/followUpActions';
import { useProfile } from '../../hooks/useProfile';
import { useCaseHistoryQuery } from '../../store/localQueries';

/** Once a summons is printed, leads to recording its delivery, until an attempt exists. */
export function DeliveryReminder({ document }) {
  const { t } = useTranslation('case');
  const navigation = useNavigation();
  const { permissions } = useProfile();
  const { currentData: history } = useCaseHistoryQuery(document.propertyId);
  const hasNoAttempt = history?.events.every(
    event =>
      event.type !== 'deliveryAttempt' ||
      event.documentId !== document.id ||
      !isInEffect(event),
  );
  const isDue =
    document.state === 'printed' &&
    isFollowUpOpen(document) &&
    canRecordDelivery(document, permissions);

  return isDue && hasNoAttempt ? (
    <Banner
      icon="mail"
      title={t('delivery.reminder')}
      onPress={() =>
        navigation.push('DeliveryAttemptForm', { documentId: document.id })
      }
    />
  ) : null;
}
