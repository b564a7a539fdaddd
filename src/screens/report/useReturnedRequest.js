import { getRevisionId } from '../../domain/signatureRequests';
import { useSignatureRequestsQuery } from '../../store/localQueries';

/** Returns the returned request that the draft `draftId` revises, if any. */
export function useReturnedRequest(draftId) {
  const { data: requests } = useSignatureRequestsQuery(undefined, {
    skip: !draftId,
  });

  return requests?.find(
    request =>
      request.status === 'returned' && getRevisionId(request.id) === draftId,
  );
}
