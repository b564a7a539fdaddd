import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, ScrollContent } from '../../components';
import { useProblemMessage } from '../../hooks/useProblemMessage';

/** Explains a refusal of the file or of the mapping, which a retry cannot cure, and offers `onGoBack`. */
export function ImportFailure({ query, onGoBack }) {
  const { t } = useTranslation('import');
  const getProblemMessage = useProblemMessage();
  const { error } = query;
  const field = error.fields?.[0]?.field;

  function getMessage() {
    if (error.code === 'file_quote_unclosed') {
      return t('failure.quoteUnclosed', { row: field.split('.')[1] });
    }
    return field === 'columns.status'
      ? t('failure.tooManyStatuses')
      : getProblemMessage(error);
  }

  return (
    <ScrollContent>
      {error.status === 422 ? (
        <EmptyState
          icon="document-outline"
          tone="danger"
          title={t('failure.title')}
          message={getMessage()}
          action={{ label: t('failure.goBack'), onPress: onGoBack }}
        />
      ) : (
        <ErrorState error={error} onRetry={query.refetch} />
      )}
    </ScrollContent>
  );
}
