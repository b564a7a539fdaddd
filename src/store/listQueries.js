import { definePagedQuery } from './pagedQuery';
import { remoteApi } from './remoteApi';

const getItems = list => list.items;

export const {
  useOfficersQuery,
  useZonesQuery,
  useDocumentPagesInfiniteQuery,
  usePropertyPagesInfiniteQuery,
} = remoteApi
  .enhanceEndpoints({
    addTagTypes: ['Officer', 'Zone', 'Document', 'Property'],
  })
  .injectEndpoints({
    endpoints: build => ({
      officers: build.query({
        query: () => ({ method: 'GET', path: '/officers' }),
        transformResponse: getItems,
        providesTags: ['Officer'],
      }),
      zones: build.query({
        query: () => ({ method: 'GET', path: '/zones' }),
        transformResponse: getItems,
        providesTags: ['Zone'],
      }),
      documentPages: build.infiniteQuery({
        ...definePagedQuery('/documents'),
        providesTags: ['Document'],
      }),
      propertyPages: build.infiniteQuery({
        ...definePagedQuery('/properties'),
        providesTags: ['Property'],
      }),
    }),
  });
