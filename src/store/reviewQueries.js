import { definePagedQuery } from './pagedQuery';
import { remoteApi } from './remoteApi';

const TAGS = ['Document'];

export const { useRefusalsInfiniteQuery, useReviewComplianceMutation } =
  remoteApi.enhanceEndpoints({ addTagTypes: TAGS }).injectEndpoints({
    endpoints: build => ({
      refusals: build.infiniteQuery(definePagedQuery('/refusals')),
      reviewCompliance: build.mutation({
        query:
          ({ id, ...body }) =>
          async ({ client, cache }) => {
            const document = await client.request({
              method: 'POST',
              path: '/compliance/{id}/review',
              params: { path: { id } },
              body,
            });
            await cache.saveDocument(document);
            return document;
          },
        invalidatesTags: TAGS,
      }),
    }),
  });
