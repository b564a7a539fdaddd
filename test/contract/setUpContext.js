import { postPhoto } from '../../src/api/records';
import { createId } from '../../src/domain/id';
import {
  createDocumentItems,
  createSignatureRequestItems,
} from '../../src/sync/outboxItems';
import { createIssue } from '../fixtures/records';
import { signInClient } from '../support/apiClients';
import { BACKEND_START_TIMEOUT_MS } from '../support/backends';

/**
 * Registers the hooks of a `describe` block. During a test, the result also holds the `backend`, a
 * client for each role, and a new `property`.
 */
export function setUpContext(startBackend) {
  const context = {
    createRequest,
    issueDocument,
    recordEvent,
    uploadPhoto,
    getDocument,
    getProperty,
  };

  beforeAll(async () => {
    context.backend = await startBackend();
    [context.control, context.sworn, context.compliance, context.supervisor] =
      await Promise.all(
        ['control', 'sworn', 'compliance', 'supervisor'].map(role =>
          signInClient(context.backend, role),
        ),
      );
  }, BACKEND_START_TIMEOUT_MS);

  afterAll(() => context.backend.stop());

  beforeEach(async () => {
    const id = createId();
    context.property = await context.supervisor.post('/properties', {
      id,
      parcelRef: id,
      address: '18 Acacia Avenue',
      lat: 43.3,
      lon: 5.37,
    });
  });

  /** Returns the `{path, body}` that the app would queue. */
  function createRequest(options = {}) {
    const createItems =
      options.type === 'signatureRequest'
        ? createSignatureRequestItems
        : createDocumentItems;
    const origin = {
      officer: {},
      time: new Date().toISOString(),
      timeZone: 'Europe/Paris',
    };
    const [{ path, body }] = createItems(
      createIssue(context.property, options),
      origin,
    );
    return { path, body: JSON.parse(body) };
  }

  function issueDocument(client, options) {
    const { path, body } = createRequest(options);
    return client.post(path, body);
  }

  function recordEvent(client, path, fields) {
    return client.post(path, {
      id: createId(),
      propertyId: context.property.id,
      occurredAt: new Date().toISOString(),
      ...fields,
    });
  }

  function uploadPhoto(client, { bytes, sha256 }, fields) {
    const defaults = {
      id: createId(),
      propertyId: context.property.id,
      ownerType: 'property',
      source: 'camera',
    };
    const file = new File([bytes], 'photo.jpg', { type: 'image/jpeg' });
    return postPhoto(
      client,
      { ...defaults, addedAt: '2027-01-11T10:14:00Z', sha256, ...fields },
      file,
    );
  }

  function getDocument({ id }) {
    return context.control.get(`/documents/${id}`);
  }

  function getProperty() {
    return context.control.get(`/properties/${context.property.id}`);
  }

  return context;
}
