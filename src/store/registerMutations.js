import { remoteApi } from './remoteApi';

const cacheProperty = ({ cache }, property) => cache.saveProperty(property);
const cachePermit = ({ cache }, permit) =>
  cache.downloadProperty(permit.propertyId);
const cacheSettings = ({ account }, settings) =>
  account.cacheSettings(settings);
const cacheProfile = ({ account }, profile) => account.cacheProfile(profile);

/** The argument is the body, with the `id` of the path if it has one. */
function createEditQuery(method, path, cacheReply) {
  return argument => async workspace => {
    const { id, ...members } = argument;
    const reply = await workspace.client.request({
      method,
      path,
      params: { path: { id } },
      body: path.includes('{id}') ? members : argument,
    });
    // The edit is saved on the server. If caching it fails, the change feed brings it.
    await cacheReply(workspace, reply).catch(() => {});
    return reply;
  };
}

export const {
  useCreatePropertyMutation,
  useUpdatePropertyMutation,
  useMergePropertyMutation,
  useCreatePermitMutation,
  useUpdatePermitMutation,
  useUpdateSettingsMutation,
  useUpdateSignatureMutation,
} = remoteApi.injectEndpoints({
  endpoints: build => {
    const defineEdit = (...definition) =>
      build.mutation({ query: createEditQuery(...definition) });
    return {
      createProperty: defineEdit('POST', '/properties', cacheProperty),
      updateProperty: defineEdit('PUT', '/properties/{id}', cacheProperty),
      mergeProperty: defineEdit(
        'POST',
        '/properties/{id}/merge',
        cacheProperty,
      ),
      createPermit: defineEdit('POST', '/permits', cachePermit),
      updatePermit: defineEdit('PUT', '/permits/{id}', cachePermit),
      updateSettings: defineEdit('PUT', '/settings', cacheSettings),
      updateSignature: defineEdit('PUT', '/me/signature', cacheProfile),
    };
  },
});
