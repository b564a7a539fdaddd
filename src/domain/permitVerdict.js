import { compareText } from './text';

function isPending(permit) {
  return permit.status === 'pending';
}

/** Orders permits so that the first one governs: decided before pending, then latest `issuedOn`. */
function compareByPrecedence(first, second) {
  return (
    isPending(first) - isPending(second) ||
    compareText(second.issuedOn ?? '', first.issuedOn ?? '') ||
    compareText(first.id, second.id)
  );
}

function getVerdict(permit, today) {
  if (!permit) {
    return 'none';
  }
  if (permit.status === 'revoked' || permit.status === 'suspended') {
    return permit.status;
  }
  if (permit.expiresOn && permit.expiresOn < today) {
    return 'expired';
  }
  return isPending(permit) ? 'pending' : 'valid';
}

/**
 * @param {import('../api/schema.gen').components['schemas']['Property']} property
 * @param {string} today `YYYY-MM-DD` in the organisation's time zone
 */
export function assessPermits(property, today) {
  const [permit, ...otherPermits] = [...property.permits].sort(
    compareByPrecedence,
  );
  return {
    verdict: getVerdict(permit, today),
    permit,
    otherPermits,
    pendingRenewal:
      permit && !isPending(permit) ? otherPermits.find(isPending) : undefined,
    // False when either surface is absent.
    isOverSurface: property.surfaceM2 > permit?.authorisedSurfaceM2,
  };
}
