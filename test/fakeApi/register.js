import {
  createFieldProblem,
  Problem,
  requirePermission,
  validateBody,
} from './problem';

const DEFAULT_LIST_LIMIT = 50;
const DEFAULT_CHANGE_LIMIT = 2000;

export function putProperty(store, fields) {
  return store.put('property', {
    registration: 'registered',
    assignedOfficerIds: [],
    permits: [],
    revision: 1,
    historyRevision: 0,
    createdAt: store.getTime(),
    ...fields,
  });
}

/** Applies `patch` to the property and its merge target, and marks their histories as changed. */
export function touchHistory(store, propertyId, patch = {}) {
  const property = store.get('property', propertyId);
  store.put('property', {
    ...property,
    ...patch,
    historyRevision: property.historyRevision + 1,
  });
  if (property.mergedIntoId) {
    touchHistory(store, property.mergedIntoId, patch);
  }
}

function requireRevision(stored, { revision }) {
  if (stored.revision !== revision) {
    throw new Problem(409, 'stale_revision');
  }
}

export function createRegisterRoutes(store) {
  function listProperties({ officer, query }) {
    const matches = store
      .list('property')
      .filter(
        property =>
          !query.assigned || property.assignedOfficerIds.includes(officer.id),
      )
      .filter(property =>
        `${property.address} ${property.parcelRef}`
          .toLowerCase()
          .includes(query.q?.toLowerCase() ?? ''),
      );
    const start = Number(query.cursor ?? 0);
    const end = start + Number(query.limit ?? DEFAULT_LIST_LIMIT);
    return {
      items: matches.slice(start, end),
      nextCursor: end < matches.length ? String(end) : undefined,
    };
  }

  function createProperty({ officer, body }) {
    validateBody('PropertyInput', body);
    return store.createOnce('property', officer, body, () => {
      requirePermission(officer, 'supervise');
      if (
        store
          .list('property')
          .some(property => property.parcelRef === body.parcelRef)
      ) {
        throw createFieldProblem('parcelRef', 'duplicate');
      }
      putProperty(store, body);
    });
  }

  function updateProperty({ officer, id, body }) {
    validateBody('PropertyUpdate', body);
    requirePermission(officer, 'supervise');
    const property = store.get('property', id);
    requireRevision(property, body);
    return store.put('property', {
      ...property,
      ...body,
      registration: 'registered',
      revision: body.revision + 1,
    });
  }

  function mergeProperty({ officer, id, body: { mergedIntoId } }) {
    requirePermission(officer, 'supervise');
    const site = store.get('property', id);
    touchHistory(store, store.get('property', mergedIntoId, 'mergedIntoId').id);
    return store.put('property', {
      ...site,
      registration: 'merged',
      mergedIntoId,
      revision: site.revision + 1,
    });
  }

  function reportSite({ officer, body }) {
    validateBody('SiteInput', body);
    const { id, address, description, ownerName, lat, lon } = body;
    return store.createOnce('property', officer, body, () =>
      putProperty(store, {
        id,
        address,
        description,
        ownerName,
        lat,
        lon,
        registration: 'reported',
      }),
    );
  }

  function putPermit(permit) {
    const { permits } = store.get('property', permit.propertyId, 'propertyId');
    touchHistory(store, permit.propertyId, {
      permits: [...permits.filter(other => other.id !== permit.id), permit],
    });
    // Permits reach a phone inside their property, so no officer's feed has this row.
    return store.put('permit', permit, { ownerId: 'nobody' });
  }

  function createPermit({ officer, body }) {
    validateBody('PermitInput', body);
    return store.createOnce('permit', officer, body, () => {
      requirePermission(officer, 'supervise');
      putPermit({ ...body, revision: 1 });
    });
  }

  function updatePermit({ officer, id, body }) {
    validateBody('PermitUpdate', body);
    requirePermission(officer, 'supervise');
    const permit = store.get('permit', id);
    requireRevision(permit, body);
    return putPermit({
      ...body,
      id,
      propertyId: permit.propertyId,
      revision: body.revision + 1,
    });
  }

  function updateSettings({ officer, body }) {
    validateBody('Settings', body);
    requirePermission(officer, 'supervise');
    requireRevision(store.getSettings(), body);
    const revision = body.revision + 1;
    return store.put(
      'settings',
      { ...body, revision },
      { id: `settings-${revision}` },
    );
  }

  return [
    { route: 'GET /properties', handle: listProperties },
    { route: 'POST /properties', status: 201, handle: createProperty },
    {
      route: 'GET /properties/{id}',
      handle: ({ id }) => store.get('property', id),
    },
    { route: 'PUT /properties/{id}', handle: updateProperty },
    { route: 'POST /properties/{id}/merge', handle: mergeProperty },
    { route: 'POST /sites', status: 201, handle: reportSite },
    {
      route: 'GET /permits',
      handle: ({ query }) => ({
        items: store.get('property', query.propertyId).permits,
      }),
    },
    { route: 'POST /permits', status: 201, handle: createPermit },
    { route: 'PUT /permits/{id}', handle: updatePermit },
    { route: 'GET /settings', handle: () => store.getSettings() },
    { route: 'PUT /settings', handle: updateSettings },
    {
      route: 'GET /changes',
      handle: ({ officer, query }) =>
        store.listChanges(
          officer,
          query.cursor,
          Number(query.limit ?? DEFAULT_CHANGE_LIMIT),
        ),
    },
  ];
}
