import { createId } from '../domain/id';
import { remoteApi } from './remoteApi';

/** Resolves to the URI of the sample. Only the latest sample stays on the phone. */
async function downloadSample(
  { client, services, directory },
  request,
  signal,
) {
  const sampleDirectory = `${directory}/settings-sample`;
  const filePath = `${sampleDirectory}/${createId()}.pdf`;
  await services.files.remove(sampleDirectory);
  await client.download({
    method: 'POST',
    path: `/settings/sample?type=${request.type}`,
    body: request.settings,
    contentType: 'application/pdf',
    filePath,
    signal,
  });
  return services.files.getUri(filePath);
}

export const { useSettingsSampleQuery } = remoteApi.injectEndpoints({
  endpoints: build => ({
    settingsSample: build.query({
      query: request => (workspace, signal) =>
        downloadSample(workspace, request, signal),
      keepUnusedDataFor: 0,
    }),
  }),
});
