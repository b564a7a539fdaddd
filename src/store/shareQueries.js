import { remoteApi } from './remoteApi';

export const {
  useSharesQuery,
  useCreateShareMutation,
  useRevokeShareMutation,
} = remoteApi.enhanceEndpoints({ addTagTypes: ['Share'] }).injectEndpoints({
  endpoints: build => ({
    shares: build.query({
      query: documentId => ({
        method: 'GET',
        path: '/documents/{id}/share',
        params: { path: { id: documentId } },
      }),
      transformResponse: ({ items }) => items,
      providesTags: ['Share'],
    }),
    createShare: build.mutation({
      query: ({ documentId, ...body }) => ({
        method: 'POST',
        path: '/documents/{id}/share',
        params: { path: { id: documentId } },
        body,
        isExpected: share => share?.id === body.id,
      }),
      invalidatesTags: ['Share'],
    }),
    revokeShare: build.mutation({
      query: id => ({
        method: 'POST',
        path: '/shares/{id}/revocation',
        params: { path: { id } },
        isExpected: share => share?.id === id,
      }),
      invalidatesTags: ['Share'],
    }),
  }),
});
