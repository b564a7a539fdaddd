import { isInEffect } from '../../domain/followUp';
import { getRevisionId } from '../../domain/signatureRequests';
import { useDrafts } from '../../hooks/useDrafts';
import { usePermission } from '../../hooks/usePermission';
import { useProfile } from '../../hooks/useProfile';
import { useSignatureRequestsQuery } from '../../store/localQueries';

/**
 * Returns the requests that concern the officer: all of them for one who signs, otherwise their own.
 * `awaitingRequests` are those to sign, or those returned whose draft is not yet sent or deleted.
 * Both arrays are undefined while loading.
 */
export function useSignatureRequestList() {
  const { id: officerId } = useProfile();
  const canSign = usePermission('signReport');
  const drafts = useDrafts();
  const { data, error } = useSignatureRequestsQuery();

  const isToSign = request =>
    request.status === 'pending' && isInEffect(request);
  const isToRevise = request =>
    request.status === 'returned' &&
    drafts.some(({ id }) => id === getRevisionId(request.id));
  const requests = data?.filter(
    request => canSign || request.officer.id === officerId,
  );

  return {
    canSign,
    requests,
    awaitingRequests: requests?.filter(canSign ? isToSign : isToRevise),
    error,
  };
}
