import { useTranslation } from 'react-i18next';
import { useProblemMessage } from '../hooks/useProblemMessage';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, title, onRetry }) {
  const { t } = useTranslation();
  const getProblemMessage = useProblemMessage();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t('loadFailed')}
      message={getProblemMessage(error)}
      action={
        onRetry && { label: t('actions.retry'), onPress: () => onRetry() }
      }
    />
  );
}
