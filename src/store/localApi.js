import { createApi } from '@reduxjs/toolkit/query/react';
import { runWithWorkspace } from './workspaceQuery';

/**
 * Reads of the phone's database. They are apart from `remoteApi` because RTK Query delays an
 * invalidation until every request of the same API has settled, and those wait for the network.
 */
export const localApi = createApi({
  reducerPath: 'local',
  baseQuery: runWithWorkspace,
  tagTypes: ['Property', 'Record', 'Settings', 'Outbox'],
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});
