import { useMemo } from 'react';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';
import { List } from './List';

/**
 * A List of the pages of an infinite query made with `definePagedQuery`. It loads
 * them again when the user comes back to its screen.
 */
export function PagedList({ query, ...listProps }) {
  const { currentData, error, isFetching, hasNextPage, fetchNextPage } = query;
  const items = useMemo(
    () => currentData?.pages.flatMap(page => page.items),
    [currentData],
  );

  useRefetchOnFocus(query);

  function loadNextPage() {
    if (hasNextPage && !isFetching && !error) {
      fetchNextPage();
    }
  }

  return (
    <List
      items={items}
      error={isFetching ? undefined : error}
      isLoadingMore={query.isFetchingNextPage}
      onEndReached={loadNextPage}
      onRefresh={query.refetch}
      {...listProps}
    />
  );
}
