import { postPhoto, postRecord } from '../api/records';
import { AppError, toProblem } from '../domain/appError';
import { getRetryDelay } from '../domain/backoff';
import {
  findSendableItem,
  markItemFailed,
  markItemSynced,
} from '../storage/outbox';
import { getPhotoPath } from '../storage/photoFiles';
import { saveProperties } from '../storage/properties';
import { getRecord, saveRecords } from '../storage/records';
import { createCoalescedTask } from './concurrency';

const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;
const TRANSIENT_STATUSES = [401, 408, 429];

/** Whether sending the same request again would get the same answer. */
function isRefusal({ code, status }) {
  return (
    code === 'photo_file_missing' ||
    (status < 500 && !TRANSIENT_STATUSES.includes(status))
  );
}

/**
 * Sends the outbox. Records and photos have a loop each, so that a number never waits for an
 * upload. Backoff lives in timers: a restart retries at once, and a clock change delays nothing.
 */
export function createUploader(context, { canSend, onSynced }) {
  const { services, database, directory, client, clock, officerId, observer } =
    context;
  const failureCountsById = new Map();
  const retryTimersById = new Map();

  async function sendPhoto({ id, body }) {
    const path = getPhotoPath(directory, id);
    if (!(await services.files.exists(path))) {
      throw new AppError('photo_file_missing', `${path} does not exist`);
    }
    const filePart = await services.files.createUploadPart(path, {
      name: `${id}.jpg`,
      mimeType: 'image/jpeg',
    });
    return postPhoto(client, JSON.parse(body), filePart);
  }

  async function sendRecord({ id, path, body }) {
    // A restored server may have lost the document, and its number may be on paper.
    const document = await getRecord(database, 'document', id);
    return postRecord(client, {
      path,
      id,
      body,
      reclaimNumber: document?.number,
    });
  }

  function saveReply({ entity }, record) {
    return database.transaction(async transaction => {
      await markItemSynced(transaction, record, clock.now());
      await (entity === 'property'
        ? saveProperties(transaction, [record], officerId)
        : saveRecords(transaction, entity, [record]));
    });
  }

  /** Resolves once the item is synced or failed; rejects if it has to be sent again. */
  async function settleItem(item) {
    try {
      const send = item.entity === 'photo' ? sendPhoto : sendRecord;
      await saveReply(item, await send(item));
      onSynced();
    } catch (error) {
      const problem = toProblem(error);
      if (!isRefusal(problem)) {
        throw error;
      }
      await markItemFailed(database, item.id, problem);
    }
  }

  function scheduleRetry(id, problem) {
    const failureCount = (failureCountsById.get(id) ?? 0) + 1;
    failureCountsById.set(id, failureCount);
    const delayMs = getRetryDelay(failureCount, MAX_RETRY_DELAY_MS);
    retryTimersById.set(
      id,
      setTimeout(() => {
        retryTimersById.delete(id);
        sendAll();
      }, delayMs),
    );
    observer.uploadDeferred({ id, problem, retryAt: clock.now() + delayMs });
  }

  async function attemptUpload(item) {
    observer.uploadStarted(item.id);
    try {
      await settleItem(item);
      failureCountsById.delete(item.id);
      observer.uploadSettled(item.id);
      observer.dataChanged(['Outbox', 'Record']);
    } catch (error) {
      scheduleRetry(item.id, toProblem(error));
    }
  }

  async function drainQueue(isPhoto) {
    while (canSend()) {
      const item = await findSendableItem(database, {
        isPhoto,
        excludedIds: [...retryTimersById.keys()],
      });
      if (!item) {
        return;
      }
      await attemptUpload(item);
      if (!isPhoto) {
        sendPhotos();
      }
    }
  }

  // If the outbox cannot be read, the next poll tries again.
  const reportProblem = error => observer.syncFailed(toProblem(error));
  const sendRecords = createCoalescedTask(() =>
    drainQueue(false).catch(reportProblem),
  );
  const sendPhotos = createCoalescedTask(() =>
    drainQueue(true).catch(reportProblem),
  );

  /** Resolves when every item has been sent, is backing off, or waits for another. Never rejects. */
  async function sendAll() {
    await Promise.all([sendRecords(), sendPhotos()]);
    await sendPhotos();
  }

  /** Ends the backoff of the item `id`, or of every item if `id` is null. */
  function resetBackoff(id) {
    for (const itemId of id === null ? [...failureCountsById.keys()] : [id]) {
      clearTimeout(retryTimersById.get(itemId));
      retryTimersById.delete(itemId);
      failureCountsById.delete(itemId);
    }
  }

  return { sendAll, sendRecords, resetBackoff };
}
