import { serializeJson } from '../domain/text';
import {
  readDraftFiles,
  removeDraftFile,
  writeDraftFile,
} from '../storage/draftFiles';
import { abandonFailedItem, getItem } from '../storage/outbox';
import { createSerialQueue } from './concurrency';

/** Loads the officer's drafts, and finishes an issue or a copy that a kill interrupted. */
export async function openDrafts({
  services,
  database,
  directory,
  clock,
  observer,
}) {
  const { files } = services;
  const draftsById = new Map();
  const enqueue = createSerialQueue();

  const listDrafts = () => [...draftsById.values()];
  const isIssued = async id => (await getItem(database, id)) !== null;

  async function saveDraft(draft) {
    // An autosave can arrive after the issue that ended its draft.
    if (await isIssued(draft.id)) {
      return draft;
    }
    const updatedAt = new Date(clock.now()).toISOString();
    const savedDraft = JSON.parse(
      serializeJson({ photos: [], ...draft, updatedAt }),
    );
    await writeDraftFile(files, directory, savedDraft);
    draftsById.set(draft.id, savedDraft);
    observer.draftsChanged(listDrafts());
    return savedDraft;
  }

  function unlistDraft(id) {
    draftsById.delete(id);
    observer.draftsChanged(listDrafts());
  }

  async function removeDraft(id) {
    await removeDraftFile(files, directory, id);
    unlistDraft(id);
  }

  async function removeIssued(id) {
    unlistDraft(id);
    // The document is committed, so this must not fail the issue. The next start removes the file.
    await removeDraftFile(files, directory, id).catch(() => {});
  }

  for (const draft of await readDraftFiles(files, directory)) {
    if (draft.copiedFromId) {
      await abandonFailedItem(database, draft.copiedFromId, clock.now());
    }
    if (await isIssued(draft.id)) {
      await removeIssued(draft.id);
    } else {
      draftsById.set(draft.id, draft);
    }
  }
  observer.draftsChanged(listDrafts());

  return {
    list: listDrafts,
    save: draft => enqueue(() => saveDraft(draft)),
    remove: id => enqueue(() => removeDraft(id)),
    removeIssued: id => enqueue(() => removeIssued(id)),
    waitUntilIdle: () => enqueue(() => {}),
  };
}
