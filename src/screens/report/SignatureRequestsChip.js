import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components';
import { useSignatureRequestList } from './useSignatureRequestList';

/** Home's entry to the signature requests. It is absent while the officer has none. */
export function SignatureRequestsChip() {
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  const { canSign, requests, awaitingRequests } = useSignatureRequestList();

  if (!requests?.length) {
    return null;
  }
  const count = awaitingRequests.length;
  const authorLabel = t(count > 0 ? 'requests.returned' : 'requests.sent');
  return (
    <Chip
      icon="pencil-outline"
      label={canSign ? t('requests.toSign') : authorLabel}
      count={count || undefined}
      isCountUrgent
      onPress={() => navigation.navigate('SignatureRequests')}
    />
  );
}
