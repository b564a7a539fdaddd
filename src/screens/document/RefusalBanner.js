import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useProblemMessage } from '../../hooks/useProblemMessage';

/** Says why the server refused `record`, and opens the outbox, where it can be retried or copied. */
export function RefusalBanner({ record, title }) {
  const { t } = useTranslation('document');
  const navigation = useNavigation();
  const getProblemMessage = useProblemMessage();
  const nextStep = t(`refusal.${record.syncStatus}`);

  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={title}
      message={
        record.syncProblem
          ? `${getProblemMessage(record.syncProblem)} ${nextStep}`
          : nextStep
      }
      onPress={
        record.syncStatus === 'failed'
          ? () => navigation.navigate('Outbox', { tab: 'outbox' })
          : undefined
      }
    />
  );
}
