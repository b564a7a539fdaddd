import { isInEffect } from '../../domain/followUp';
import { isAwaitingRevision } from '../../domain/signatureRequests';
import { usePermission } from '../../hooks/usePermission';
import { useProfile } from '../../hooks/useProfile';
import { useSignatureRequestsQuery } from '../../store/localQueries';

/**
 * Returns the requests that concern the officer: all of them for one who signs, otherwise their own.
 * `awaitingRequests` need that officer's action. Both arrays are undefined while loading.
 */
export function useSignatureRequestList() {
  const { id: officerId } = useProfile();
  const canSign = usePermission('signReport');
  const { data, error } = useSignatureRequestsQuery();
  const requests = data?.filter(
    request => canSign || request.officer.id === officerId,
  );
  const awaitingRequests = requests?.filter(request =>
    canSign
      ? request.status === 'pending' && isInEffect(request)
      : isAwaitingRevision(request, requests, officerId),
  );

  return { canSign, requests, awaitingRequests, error };
}
