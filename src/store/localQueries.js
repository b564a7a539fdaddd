import { compareText } from '../domain/text';
import {
  getCaseHistory,
  getDocument,
  listFollowUps,
  listSignatureRequests,
} from '../storage/caseQueries';
import { listMapMarkers, summarizeRegister } from '../storage/mapMarkers';
import { listNearbyProperties } from '../storage/nearbyProperties';
import { countUnsentItems, listItems } from '../storage/outbox';
import {
  getProperty,
  listAssignedProperties,
  listLatestProperties,
  listReportedSites,
} from '../storage/properties';
import { searchProperties } from '../storage/propertySearch';
import { addPropertyStatuses } from '../storage/propertyStatus';
import { getRecord, searchDocuments } from '../storage/records';
import { getSettingsRevision } from '../storage/settings';
import { localApi } from './localApi';

const LIST_LIMIT = 50;
const DOCUMENT_MATCH_LIMIT = 10;
const SETTLED_ITEM_LISTING_MS = 24 * 60 * 60 * 1000;

// A property's status depends on its records, and a history on which sites are merged.
const CASE_TAGS = ['Property', 'Record'];

function getViewer({ officerId, getToday }) {
  return { officerId, today: getToday() };
}

function addStatuses(workspace, properties) {
  return addPropertyStatuses(
    workspace.database,
    properties,
    getViewer(workspace),
  );
}

function sortByAddress(properties) {
  return properties.sort((first, second) =>
    compareText(first.address, second.address),
  );
}

async function readAssignedProperties(workspace) {
  return addStatuses(
    workspace,
    sortByAddress(await listAssignedProperties(workspace.database)),
  );
}

async function readNearbyProperties(
  workspace,
  { lat, lon, limit = LIST_LIMIT },
) {
  return addStatuses(
    workspace,
    await listNearbyProperties(workspace.database, { lat, lon }, limit),
  );
}

async function readRegister(workspace, { limit = LIST_LIMIT } = {}) {
  return addStatuses(
    workspace,
    await listLatestProperties(workspace.database, limit),
  );
}

async function readReportedSites(workspace) {
  return addStatuses(
    workspace,
    sortByAddress(await listReportedSites(workspace.database)),
  );
}

async function readSearchResults(workspace, text) {
  const properties = await searchProperties(
    workspace.database,
    text,
    LIST_LIMIT,
  );
  return {
    properties: await addStatuses(workspace, properties),
    documents: await searchDocuments(
      workspace.database,
      text,
      DOCUMENT_MATCH_LIMIT,
    ),
  };
}

async function readMapMarkers(workspace, region) {
  const markers = await listMapMarkers(workspace.database, region);
  const properties = await addStatuses(
    workspace,
    markers.flatMap(marker => marker.property ?? []),
  );
  const propertiesById = new Map(
    properties.map(property => [property.id, property]),
  );
  return markers.map(marker => ({
    ...marker,
    property: propertiesById.get(marker.id),
  }));
}

async function readProperty(workspace, id) {
  if (!(await getProperty(workspace.database, id))) {
    await workspace.cache.downloadProperty(id);
  }
  const property = await getProperty(workspace.database, id);
  return property && (await addStatuses(workspace, [property]))[0];
}

async function readCaseHistory(workspace, propertyId) {
  return getCaseHistory(workspace.database, propertyId, workspace.getToday());
}

async function readDocument(workspace, id) {
  if (!(await getRecord(workspace.database, 'document', id))) {
    await workspace.cache.downloadDocument(id);
  }
  return getDocument(workspace.database, id, workspace.getToday());
}

async function readSignatureRequest({ database }, id) {
  const requests = await listSignatureRequests(database);
  return requests.find(request => request.id === id);
}

/** Keeps a history cached from the time that a screen first shows its data. */
function watchHistoryOf(getPropertyId) {
  return async (argument, { extra, cacheDataLoaded }) => {
    const { data } = await cacheDataLoaded;
    if (data) {
      // After a failure, as on a full disk, the screen still shows what is cached.
      await extra
        .getWorkspace()
        .cache.watchHistory(getPropertyId(argument, data))
        .catch(() => {});
    }
  };
}

export const localQueries = localApi.injectEndpoints({
  endpoints: build => {
    const defineQuery = (providesTags, read, options) =>
      build.query({
        query: argument => workspace => read(workspace, argument),
        providesTags,
        ...options,
      });

    return {
      assignedProperties: defineQuery(CASE_TAGS, readAssignedProperties),
      nearbyProperties: defineQuery(CASE_TAGS, readNearbyProperties),
      register: defineQuery(CASE_TAGS, readRegister),
      reportedSites: defineQuery(CASE_TAGS, readReportedSites),
      search: defineQuery(CASE_TAGS, readSearchResults),
      mapMarkers: defineQuery(CASE_TAGS, readMapMarkers),
      registerSummary: defineQuery(CASE_TAGS, ({ database }) =>
        summarizeRegister(database),
      ),
      property: defineQuery(CASE_TAGS, readProperty),
      caseHistory: defineQuery(CASE_TAGS, readCaseHistory, {
        onCacheEntryAdded: watchHistoryOf(propertyId => propertyId),
      }),
      document: defineQuery(CASE_TAGS, readDocument, {
        onCacheEntryAdded: watchHistoryOf(
          (_id, document) => document.propertyId,
        ),
      }),
      followUps: defineQuery(CASE_TAGS, workspace =>
        listFollowUps(workspace.database, getViewer(workspace)),
      ),
      signatureRequests: defineQuery(['Record'], ({ database }) =>
        listSignatureRequests(database),
      ),
      signatureRequest: defineQuery(['Record'], readSignatureRequest),
      settingsRevision: defineQuery(['Settings'], ({ database }, revision) =>
        getSettingsRevision(database, revision),
      ),
      outboxCounts: defineQuery(['Outbox'], ({ database }) =>
        countUnsentItems(database),
      ),
      outboxItems: defineQuery(['Outbox'], ({ database, clock }) =>
        listItems(database, clock.now() - SETTLED_ITEM_LISTING_MS),
      ),
    };
  },
});

export const {
  useAssignedPropertiesQuery,
  useNearbyPropertiesQuery,
  useRegisterQuery,
  useReportedSitesQuery,
  useSearchQuery,
  useMapMarkersQuery,
  useRegisterSummaryQuery,
  usePropertyQuery,
  useCaseHistoryQuery,
  useDocumentQuery,
  useFollowUpsQuery,
  useSignatureRequestsQuery,
  useSignatureRequestQuery,
  useSettingsRevisionQuery,
  useOutboxCountsQuery,
  useOutboxItemsQuery,
} = localQueries;
