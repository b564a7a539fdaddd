import { AppText, Screen, ScrollContent, Skeleton } from '../../components';
import { ImportFailure } from './ImportFailure';

/** Renders `children(data)` once the server has answered a step, and its loading or failure state before. */
export function ImportStep({ title, loadingText, query, onGoBack, children }) {
  if (query.currentData) {
    return children(query.currentData);
  }
  return (
    <Screen title={title}>
      {query.error && !query.isFetching ? (
        <ImportFailure query={query} onGoBack={onGoBack} />
      ) : (
        <ScrollContent>
          <AppText role="status" color="textSecondary" align="center">
            {loadingText}
          </AppText>
          <Skeleton />
        </ScrollContent>
      )}
    </Screen>
  );
}
