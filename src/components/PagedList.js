import { useMemo } from 'react';
import { List } from './List';

/** A List of the pages of an infinite query made with `definePagedQuery`. */
export function PagedList({ query, ...listProps }) {
  const { currentData, error, isFetching, hasNextPage, fetchNextPage } = query;
  const items = useMemo(
    () => currentData?.pages.flatMap(page => page.items),
    [currentData],
  );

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
