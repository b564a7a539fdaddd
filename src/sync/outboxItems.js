import { addDays, getLocalDate } from '../domain/deadline';
import { toPhotoReference } from '../domain/documentContent';
import { getPhotoOwnerType, isSummons } from '../domain/documentTypes';
import { createId } from '../domain/id';
import { createProvisionalNumber } from '../domain/provisionalNumber';
import { serializeJson } from '../domain/text';

// Each function builds the outbox items of one action: its record first, then its photos.
// `origin` is `{officer, time, timeZone, context}`: who acts, when, where and on what device.

const DOCUMENT_PATHS = {
  warning: '/summonses',
  notice: '/summonses',
  stoppage: '/summonses',
  report: '/reports',
  compliance: '/compliance',
  lifting: '/liftings',
};

const REFERENCE_MEMBERS = [
  'propertyId',
  'ownerId',
  'documentId',
  'correctedDocumentId',
  'escalatedSummonsId',
  'liftedSummonsId',
  'signatureRequestId',
  'summonsIds',
];

/** `localMembers` are those that the server would add, as far as the phone knows them. */
function createItem(entity, path, input, localMembers) {
  const body = serializeJson(input);
  return {
    entity,
    path,
    body,
    record: { ...JSON.parse(body), ...localMembers },
    dependencyIds: REFERENCE_MEMBERS.flatMap(member => input[member] ?? []),
  };
}

function listPhotoReferences(photos) {
  return photos.length > 0 ? photos.map(toPhotoReference) : undefined;
}

export function createPhotoItem(photo, { officer }) {
  const { id, propertyId, ownerType, ownerId, signedPaper } = photo;
  const { source, addedAt, takenAt, lat, lon, caption, sha256 } = photo;
  const fields = {
    id,
    propertyId,
    ownerType,
    ownerId,
    signedPaper,
    source,
    addedAt,
    takenAt,
    lat,
    lon,
    caption,
    sha256,
  };
  return createItem('photo', '/photos', fields, { officer });
}

function createOwnedPhotoItems(photos, owner, ownerType, origin) {
  return photos.map(photo =>
    createPhotoItem(
      { ...photo, propertyId: owner.propertyId, ownerId: owner.id, ownerType },
      origin,
    ),
  );
}

function createDraftInput(draft, content, { context }) {
  return {
    id: draft.id,
    propertyId: draft.propertyId,
    ...content,
    photos: listPhotoReferences([...(content.photos ?? []), ...draft.photos]),
    context,
  };
}

export function createDocumentItems(
  { draft, content: { type = draft.type, ...content } },
  origin,
) {
  const { officer, time, timeZone } = origin;
  const input = {
    ...createDraftInput(draft, content, origin),
    provisionalNumber: createProvisionalNumber(),
    issuedAt: time,
    ...(isSummons(type) && {
      type,
      dueOn: addDays(getLocalDate(time, timeZone), content.deadlineDays),
    }),
  };
  const item = createItem('document', DOCUMENT_PATHS[type], input, {
    type,
    state: type === 'compliance' ? 'submitted' : 'issued',
    officerId: officer.id,
    officer,
    photosComplete: draft.photos.length === 0,
    flags: [],
  });
  return [
    { ...item, draft },
    ...createOwnedPhotoItems(
      draft.photos,
      input,
      getPhotoOwnerType(type),
      origin,
    ),
  ];
}

export function createSignatureRequestItems({ draft, content }, origin) {
  const input = {
    ...createDraftInput(draft, content, origin),
    type: undefined,
    requestedAt: origin.time,
  };
  const item = createItem('signatureRequest', '/signature-requests', input, {
    status: 'pending',
    officer: origin.officer,
  });
  return [
    { ...item, draft },
    ...createOwnedPhotoItems(draft.photos, input, 'report', origin),
  ];
}

function completeInput(
  { id = createId(), occurredAt, ...fields },
  { time, context },
) {
  return { ...fields, id, occurredAt: occurredAt ?? time, context };
}

export function createEventItems(
  { path, type },
  { photos = [], ...fields },
  origin,
) {
  const input = {
    ...completeInput(fields, origin),
    photos: listPhotoReferences(photos),
  };
  const item = createItem('caseEvent', path, input, {
    type: type ?? input.type,
    officer: origin.officer,
  });
  return [item, ...createOwnedPhotoItems(photos, input, 'caseEvent', origin)];
}

export function createSiteItems({ photos = [], ...fields }, origin) {
  const input = completeInput(fields, origin);
  const item = createItem('property', '/sites', input, {
    registration: 'reported',
    assignedOfficerIds: [],
    permits: [],
    revision: 0,
    historyRevision: 0,
    createdAt: input.occurredAt,
  });
  const photoItems = photos.map(photo =>
    createPhotoItem(
      { ...photo, propertyId: input.id, ownerType: 'property' },
      origin,
    ),
  );
  return [item, ...photoItems];
}
