/**
 * Returns the definition of an infinite query over a list of the API. The
 * query's argument holds the list's query parameters.
 */
export function definePagedQuery(path) {
  return {
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: lastPage => lastPage.nextCursor,
    },
    query: ({ queryArg, pageParam }) => ({
      method: 'GET',
      path,
      params: { query: { ...queryArg, cursor: pageParam ?? undefined } },
    }),
  };
}
