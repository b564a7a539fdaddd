import { useTranslation } from 'react-i18next';
import { EmptyState, QueryContent, Screen } from '../../components';
import { usePropertyQuery } from '../../store/localQueries';

/**
 * Renders the screen that `children(property)` returns. Until the property is
 * read, a screen named `title` shows the loading, error or not-found state.
 */
export function PropertyLoader({ propertyId, title, children }) {
  const { t } = useTranslation('property');
  const query = usePropertyQuery(propertyId);
  if (query.currentData) {
    return children(query.currentData);
  }
  return (
    <Screen title={title}>
      <QueryContent query={{ ...query, data: query.currentData }}>
        {() => (
          <EmptyState
            icon="business-outline"
            title={t('notFound.title')}
            message={t('notFound.message')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
