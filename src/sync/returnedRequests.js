import {
  createDraftFromRequest,
  getRevisionId,
  isAwaitingRevision,
} from '../domain/signatureRequests';
import { listSignatureRequests } from '../storage/caseQueries';
import { readSyncState, writeSyncState } from '../storage/syncState';

const STATE_KEY = 'restoredRequestIds';

/** Gives the officer a draft for each of their returned signature requests, once: a deleted draft stays deleted. */
export async function restoreReturnedRequests({ database, officerId }, drafts) {
  const requests = await listSignatureRequests(database);
  const restoredIds = (await readSyncState(database, STATE_KEY)) ?? [];
  const newRequests = requests.filter(
    request =>
      !restoredIds.includes(request.id) &&
      isAwaitingRevision(request, requests, officerId),
  );
  for (const request of newRequests) {
    const draftId = getRevisionId(request.id);
    if (!drafts.list().some(({ id }) => id === draftId)) {
      await drafts.save(createDraftFromRequest(request, draftId));
    }
    restoredIds.push(request.id);
    await writeSyncState(database, STATE_KEY, restoredIds);
  }
}
