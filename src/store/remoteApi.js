import { createApi } from '@reduxjs/toolkit/query/react';
import { runWithWorkspace } from './workspaceQuery';

/** `request` is an argument of `client.request`, or a function of the workspace. */
function runRequest(request, queryApi) {
  return runWithWorkspace(async (workspace, signal) => {
    const reply = await (typeof request === 'function'
      ? request(workspace, signal)
      : workspace.client.request({ ...request, signal }));
    if (queryApi.type === 'mutation') {
      workspace.engine.download();
    }
    return reply;
  }, queryApi);
}

/** Calls that need the server. Features add theirs with `injectEndpoints`. */
export const remoteApi = createApi({
  reducerPath: 'remote',
  baseQuery: runRequest,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
