import { fetchDocument } from '../api/documents';
import { fetchProperty } from '../api/properties';
import { markHistoryOpened } from '../storage/caseHistories';
import { resolveMergedIds, saveProperties } from '../storage/properties';
import { saveRecords } from '../storage/records';

function ignoreNotFound(error) {
  if (error.status !== 404) {
    throw error;
  }
}

/** Caches single records on demand, ahead of the change feed or outside it. */
export function createCache(
  { database, client, clock, officerId, observer },
  engine,
) {
  async function saveProperty(property) {
    await saveProperties(database, [property], officerId);
    observer.dataChanged(['Property']);
  }

  async function saveDocument(document) {
    await saveRecords(database, 'document', [document]);
    observer.dataChanged(['Record']);
  }

  return {
    saveProperty,
    saveDocument,

    async downloadProperty(id) {
      await fetchProperty(client, id).then(saveProperty, ignoreNotFound);
    },

    async downloadDocument(id) {
      await fetchDocument(client, id).then(saveDocument, ignoreNotFound);
    },

    /** Keeps the property's history current from now on. */
    async watchHistory(propertyId) {
      const [caseId] = await resolveMergedIds(database, [propertyId]);
      await markHistoryOpened(database, caseId, clock.now());
      engine.downloadHistories();
    },
  };
}
