import { remoteApi } from './remoteApi';

// Any edit of an officer or an assignment can change each of these lists.
const TAGS = ['Officer', 'Zone', 'Property'];

export const {
  useInviteOfficerMutation,
  useUpdateOfficerMutation,
  useResendInvitationMutation,
  useSetDeviceRevocationMutation,
  useChangeAssignmentsMutation,
  useTransferAssignmentsMutation,
} = remoteApi.enhanceEndpoints({ addTagTypes: TAGS }).injectEndpoints({
  endpoints: build => {
    const defineEdit = query =>
      build.mutation({ query, invalidatesTags: TAGS });
    const definePost = path =>
      defineEdit(body => ({ method: 'POST', path, body }));

    return {
      inviteOfficer: definePost('/officers'),
      updateOfficer: defineEdit(
        ({ id, revision, email, fullName, badgeNo, role, active }) => ({
          method: 'PUT',
          path: '/officers/{id}',
          params: { path: { id } },
          body: { revision, email, fullName, badgeNo, role, active },
        }),
      ),
      resendInvitation: defineEdit(id => ({
        method: 'POST',
        path: '/officers/{id}/invitation',
        params: { path: { id } },
      })),
      setDeviceRevocation: defineEdit(({ id, isRevoked }) => ({
        method: isRevoked ? 'PUT' : 'DELETE',
        path: '/devices/{id}/revocation',
        params: { path: { id } },
      })),
      changeAssignments: definePost('/assignments'),
      transferAssignments: definePost('/assignment-transfers'),
    };
  },
});
