import { createId } from '../domain/id';
import {
  abandonFailedItem,
  getItem,
  insertItem,
  requeueFailedItems,
} from '../storage/outbox';
import { saveProperties } from '../storage/properties';
import { getRecord } from '../storage/records';
import { createSerialQueue, waitAtMost } from './concurrency';
import { copyPhotos } from './copyPhotos';
import {
  createDocumentItems,
  createEventItems,
  createPhotoItem,
  createSignatureRequestItems,
  createSiteItems,
} from './outboxItems';

const NUMBER_TIMEOUT_MS = 3000;

/**
 * Creates what an officer can do without the server. A queued action takes the API's input, with
 * local `photos`, and adds the time, position and device. It resolves to the local record, and a
 * second call with the same `id` queues nothing.
 */
export function createActions(context, { drafts, uploader, getOrigin }) {
  const { database, officerId, clock, observer } = context;
  // A failed item can be retried or ended, and one of the two must win.
  const enqueueDecision = createSerialQueue();

  function publishChange() {
    observer.dataChanged(['Outbox', 'Record']);
    uploader.sendAll();
  }

  /** Commits an action's items together, unless its record is queued already. Resolves to that record. */
  async function commitItems([item, ...photoItems]) {
    const createdAt = clock.now();
    const { record } = await database.transaction(async transaction => {
      if (await insertItem(transaction, { ...item, createdAt })) {
        for (const photoItem of photoItems) {
          await insertItem(transaction, { ...photoItem, createdAt });
        }
        if (item.entity === 'property') {
          await saveProperties(transaction, [item.record], officerId);
        }
      }
      return getItem(transaction, item.record.id);
    });
    publishChange();
    return record;
  }

  async function commitDraft(createItems, { draft, content }) {
    const record = await commitItems(
      createItems({ draft: { photos: [], ...draft }, content }, getOrigin()),
    );
    await drafts.removeIssued(draft.id);
    return record;
  }

  /** `argument` is `{draft, content}`, where `content` is a `DocumentDraft`. The draft need not be saved. */
  async function issueDocument(argument) {
    const { id } = await commitDraft(createDocumentItems, argument);
    await waitAtMost(uploader.sendRecords(), NUMBER_TIMEOUT_MS);
    return getRecord(database, 'document', id);
  }

  function createEventAction(path, type) {
    return async input =>
      commitItems(createEventItems({ path, type }, input, getOrigin()));
  }

  async function abandonItem(id) {
    await abandonFailedItem(database, id, clock.now());
    publishChange();
  }

  async function recordPhotoLoss(input) {
    const event = await createEventAction('/photo-losses', 'photoLost')(input);
    await abandonItem(input.photoId);
    return event;
  }

  /** Abandons the failed document `id`, and resolves to a draft of it under new IDs. */
  async function copyToDraft(id) {
    const { status, draft } = await getItem(database, id);
    let copy = drafts.list().find(candidate => candidate.copiedFromId === id);
    if (status === 'failed') {
      copy ??= await drafts.save({
        ...draft,
        id: createId(),
        copiedFromId: id,
        photos: await copyPhotos(context, draft.photos),
      });
      await abandonItem(id);
    }
    return copy ?? null;
  }

  async function retryItems(id) {
    await requeueFailedItems(database, id);
    uploader.resetBackoff(id);
    publishChange();
  }

  return {
    saveDraft: drafts.save,
    deleteDraft: drafts.remove,
    issueDocument,
    requestSignature: argument =>
      commitDraft(createSignatureRequestItems, argument),
    returnSignatureRequest: createEventAction(
      '/signature-returns',
      'signatureReturned',
    ),
    recordDocumentEvent: createEventAction('/document-events'),
    recordDeliveryAttempt: createEventAction(
      '/delivery-attempts',
      'deliveryAttempt',
    ),
    recordVisit: createEventAction('/visits', 'visit'),
    recordFollowUp: createEventAction('/follow-ups'),
    recordPhotoLoss,
    reportSite: async input => commitItems(createSiteItems(input, getOrigin())),
    addPhoto: async photo => commitItems([createPhotoItem(photo, getOrigin())]),
    retryItem: id => enqueueDecision(() => retryItems(id)),
    retryAll: () => enqueueDecision(() => retryItems(null)),
    abandonItem: id => enqueueDecision(() => abandonItem(id)),
    copyToDraft: id => enqueueDecision(() => copyToDraft(id)),
  };
}
