import { IMPORT_TIMEOUT_MS, postImport } from '../api/imports';
import { createId } from '../domain/id';
import { getCacheDirectory } from '../storage/fileCache';
import { remoteApi } from './remoteApi';

/** The picker's URI can be a provider's, which only a copy makes readable for the upload. */
async function uploadFile({ services, directory, client }, file, signal) {
  const id = createId();
  const path = `${getCacheDirectory(directory)}/${id}.import`;
  try {
    await services.files.importFile(file.uri, path);
    const filePart = await services.files.createUploadPart(path, {
      name: id,
      mimeType: 'application/octet-stream',
    });
    const fileName = file.name ?? id;
    return await postImport(client, { id, fileName, filePart, signal });
  } finally {
    await services.files.remove(path);
  }
}

function createStepRequest(step, id, body) {
  return {
    method: 'POST',
    path: `/imports/{id}/${step}`,
    params: { path: { id } },
    body,
    timeoutMs: IMPORT_TIMEOUT_MS,
  };
}

export const {
  useUploadImportMutation,
  useImportInspectionQuery,
  useImportDryRunQuery,
  useStartImportMutation,
  useImportQuery,
  useRecentImportsQuery,
} = remoteApi.enhanceEndpoints({ addTagTypes: ['Import'] }).injectEndpoints({
  endpoints: build => ({
    uploadImport: build.mutation({
      query: file => (workspace, signal) => uploadFile(workspace, file, signal),
    }),
    importInspection: build.query({
      query: ({ id, source }) => createStepRequest('inspection', id, source),
    }),
    importDryRun: build.query({
      query: ({ id, mapping }) => createStepRequest('dry-run', id, mapping),
    }),
    startImport: build.mutation({
      query: ({ id, mapping }) => createStepRequest('start', id, mapping),
      invalidatesTags: ['Import'],
    }),
    recentImports: build.query({
      query: () => ({ method: 'GET', path: '/imports' }),
      transformResponse: list => list.items,
    }),
    import: build.query({
      query: id => ({
        method: 'GET',
        path: '/imports/{id}',
        params: { path: { id } },
      }),
      providesTags: ['Import'],
    }),
  }),
});
