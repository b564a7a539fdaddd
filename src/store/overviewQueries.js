import { definePagedQuery } from './pagedQuery';
import { remoteApi } from './remoteApi';

export const { useOverviewQuery, useAuditPagesInfiniteQuery } =
  remoteApi.injectEndpoints({
    endpoints: build => ({
      overview: build.query({
        query: filter => ({
          method: 'GET',
          path: '/overview',
          params: { query: filter },
        }),
      }),
      auditPages: build.infiniteQuery(definePagedQuery('/audit-entries')),
    }),
  });
