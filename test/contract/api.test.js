import { createApiClient } from '../../src/api/client';
import { createHub } from '../../src/api/hub';
import { postPhoto, postRecord } from '../../src/api/records';
import constraints from '../../src/domain/constraints.gen.json';
import { addDays } from '../../src/domain/deadline';
import { createId } from '../../src/domain/id';
import {
  createDocumentItems,
  createSignatureRequestItems,
} from '../../src/sync/outboxItems';
import { createFakePhone } from '../fakes/phone';
import {
  createIssue,
  createSiteInput,
  createUniqueJpeg,
  SIGNATURE_URL,
} from '../fixtures/records';
import { readFeed, signInClient } from '../support/apiClients';
import { BACKEND_START_TIMEOUT_MS, BACKENDS } from '../support/backends';
import { loadFormat1 } from '../support/loadFormat1';
import { waitUntil } from '../support/waitUntil';

// What the app relies on, asserted of both implementations so that they cannot drift apart.

function expectSchema(schemaName, value) {
  const members = Object.entries(constraints[schemaName]);
  const requiredNames = members
    .filter(([, constraint]) => constraint.required)
    .map(([name]) => name);
  expect(Object.keys(value)).toEqual(expect.arrayContaining(requiredNames));
  expect(members.map(([name]) => name)).toEqual(
    expect.arrayContaining(Object.keys(value)),
  );
}

function expectProblem(promise, status, code) {
  return expect(promise).rejects.toMatchObject({ status, code });
}

function getSequenceNumber(document) {
  return Number(document.number.split('-')[2]);
}

describe.each(BACKENDS)('%s', (_name, startBackend) => {
  let backend;
  let control;
  let sworn;
  let compliance;
  let supervisor;
  let property;

  beforeAll(async () => {
    backend = await startBackend();
    [control, sworn, compliance, supervisor] = await Promise.all(
      ['control', 'sworn', 'compliance', 'supervisor'].map(role =>
        signInClient(backend, role),
      ),
    );
  }, BACKEND_START_TIMEOUT_MS);

  afterAll(() => backend.stop());

  beforeEach(async () => {
    const id = createId();
    property = await supervisor.post('/properties', {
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
      createIssue(property, options),
      origin,
    );
    return { path, body: JSON.parse(body) };
  }

  function issue(client, options) {
    const { path, body } = createRequest(options);
    return client.post(path, body);
  }

  function record(client, path, fields) {
    return client.post(path, {
      id: createId(),
      propertyId: property.id,
      occurredAt: new Date().toISOString(),
      ...fields,
    });
  }

  function upload(client, { bytes, sha256 }, fields) {
    const defaults = {
      id: createId(),
      propertyId: property.id,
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

  const getDocument = ({ id }) => control.get(`/documents/${id}`);
  const getProperty = () => control.get(`/properties/${property.id}`);

  describe('sessions', () => {
    test.each([
      ['control', ['issueSummons', 'writeReport']],
      [
        'sworn',
        [
          'amendSummons',
          'issueStoppage',
          'issueSummons',
          'signReport',
          'writeReport',
        ],
      ],
      ['compliance', ['submitCompliance', 'writeReport']],
      ['supervisor', ['amendSummons', 'supervise']],
    ])(
      'the profile of the %s role has its permissions',
      async (role, expected) => {
        const profile = await { control, sworn, compliance, supervisor }[
          role
        ].get('/me');

        expectSchema('Profile', profile);
        expect(profile.permissions.sort()).toEqual(expected);
      },
    );

    test('an account with no officer profile is told so', async () => {
      await expect(signInClient(backend, 'noProfile')).rejects.toMatchObject({
        code: 'no_officer_profile',
      });
    });

    test('a request without a token gets 401', async () => {
      const client = createApiClient({ services: control.services });

      await expectProblem(
        client.request({ method: 'GET', path: '/me' }),
        401,
        'unauthenticated',
      );
    });

    test('a token gets 401 after sign-out', async () => {
      const client = await signInClient(backend, 'control');

      await client.request({ method: 'DELETE', path: '/auth/session' });

      await expectProblem(client.get('/me'), 401, 'unauthenticated');
    });

    test('a saved signature is in the profile', async () => {
      await sworn.put('/me/signature', { signatureUrl: SIGNATURE_URL });

      expect((await sworn.get('/me')).signatureUrl).toBe(SIGNATURE_URL);
    });
  });

  describe('register', () => {
    test('a property has the members of its schema', () => {
      expectSchema('Property', property);
    });

    test("assigned=me lists only the caller's properties", async () => {
      const { parcelRef, address, revision } = property;
      await supervisor.put(`/properties/${property.id}`, {
        parcelRef,
        address,
        revision,
        assignedOfficerIds: [compliance.officerId],
      });

      expect(
        (await compliance.get('/properties', { assigned: 'me' })).items,
      ).toMatchObject([{ id: property.id }]);
    });

    test('a stale update gets 409', async () => {
      const update = {
        parcelRef: property.parcelRef,
        revision: property.revision,
      };
      await supervisor.put(`/properties/${property.id}`, {
        ...update,
        address: 'First',
      });

      await expectProblem(
        supervisor.put(`/properties/${property.id}`, {
          ...update,
          address: 'Second',
        }),
        409,
        'stale_revision',
      );
    });

    test('a permit arrives inside its property, which counts as newer', async () => {
      const permit = await supervisor.post('/permits', {
        id: createId(),
        propertyId: property.id,
        permitNo: createId(),
        status: 'pending',
      });

      const actual = await getProperty();

      expect(actual.permits).toEqual([permit]);
      expect(
        (await control.get('/permits', { propertyId: property.id })).items,
      ).toEqual([permit]);
      expect(actual.revision + actual.historyRevision).toBeGreaterThan(
        property.revision + property.historyRevision,
      );
    });

    test("a merged site's documents are in the target's history", async () => {
      const target = property;
      property = await control.post(
        '/sites',
        createSiteInput({
          id: createId(),
          occurredAt: new Date().toISOString(),
        }),
      );
      const document = await issue(control);

      await supervisor.post(`/properties/${property.id}/merge`, {
        mergedIntoId: target.id,
      });

      expect(
        (await control.get(`/properties/${target.id}/history`)).documents,
      ).toMatchObject([{ id: document.id }]);
    });

    test('saving the settings makes a new revision', async () => {
      const settings = await control.get('/settings');

      const actual = await supervisor.put('/settings', {
        ...settings,
        name: createId(),
      });

      expectSchema('Settings', actual);
      expect(actual.revision).toBe(settings.revision + 1);
    });

    test('a route has the members of its schema', async () => {
      expectSchema(
        'Route',
        await control.get('/route', { from: '43.3,5.37', to: '43.302,5.372' }),
      );
    });

    test('an address suggestion has the members of its schema', async () => {
      const { items } = await control.get('/geocode', { q: '18 Acacia' });

      expectSchema('AddressSuggestion', items[0]);
    });
  });

  describe('documents', () => {
    test.each([
      ['warning', 'WRN', 'issued'],
      ['notice', 'NTC', 'issued'],
      ['stoppage', 'WSO', 'issued'],
      ['report', 'RPT', 'issued'],
      ['compliance', 'CMP', 'submitted'],
    ])(
      'a %s gets a number that starts with %s',
      async (type, prefix, state) => {
        const document = await issue(
          type === 'compliance' ? compliance : sworn,
          { type },
        );

        expectSchema('Document', document);
        expect(document).toMatchObject({
          type,
          state,
          number: expect.stringMatching(`^${prefix}-\\d{4}-\\d{5}$`),
        });
      },
    );

    test('twenty identical requests at once get one answer and skip no number', async () => {
      const { path, body } = createRequest();

      const documents = await Promise.all(
        Array.from({ length: 20 }, () => control.post(path, body)),
      );

      expect(new Set(documents.map(document => document.number)).size).toBe(1);
      expect(getSequenceNumber(await issue(control))).toBe(
        getSequenceNumber(documents[0]) + 1,
      );
    });

    test('the same ID with other content gets 409 and changes nothing', async () => {
      const { path, body } = createRequest();
      const expected = await control.post(path, body);

      await expectProblem(
        control.post(path, { ...body, recipientName: 'Someone else' }),
        409,
        'id_conflict',
      );

      expect(await getDocument(expected)).toEqual(expected);
    });

    test('the same ID from another officer gets 409', async () => {
      const { path, body } = createRequest();
      await control.post(path, body);

      await expectProblem(sworn.post(path, body), 409, 'id_conflict');
    });

    test('a Work Stoppage Order from a control officer gets 403 and takes no number', async () => {
      const previous = await issue(sworn, { type: 'stoppage' });

      await expectProblem(
        issue(control, { type: 'stoppage' }),
        403,
        'role_forbidden',
      );

      expect(getSequenceNumber(await issue(sworn, { type: 'stoppage' }))).toBe(
        getSequenceNumber(previous) + 1,
      );
    });

    test.each([
      ['deadlineDays', 91],
      ['propertyId', createId()],
      ['correctedDocumentId', createId()],
    ])('an invalid %s gets 422 with that field', async (field, value) => {
      await expect(issue(control, { [field]: value })).rejects.toMatchObject({
        status: 422,
        code: 'invalid_fields',
        fields: [{ field }],
      });
    });

    test('a lifting order ends the stoppage of the property', async () => {
      const stoppage = await issue(sworn, { type: 'stoppage' });
      const stopped = await getProperty();

      await issue(sworn, { type: 'lifting', liftedSummonsId: stoppage.id });

      expect(stopped.workStopped).toBe(true);
      expect((await getProperty()).workStopped).toBeFalsy();
      expect((await getDocument(stoppage)).followUpStatus).toBe('lifted');
    });

    test('a signature request is signed once', async () => {
      const request = await issue(control, { type: 'signatureRequest' });
      const signing = { type: 'report', signatureRequestId: request.id };

      await issue(sworn, signing);

      expectSchema('SignatureRequest', request);
      await expectProblem(
        issue(sworn, signing),
        409,
        'signature_request_signed',
      );
    });

    test('a share link is the same on a replay', async () => {
      const path = `/documents/${(await issue(control)).id}/share`;
      const body = { id: createId() };

      const share = await control.post(path, body);

      expectSchema('Share', share);
      expect(await control.post(path, body)).toEqual(share);
    });
  });

  describe('events', () => {
    test('a print raises the state and the revision of its summons', async () => {
      const summons = await issue(control);

      expectSchema(
        'CaseEvent',
        await record(control, '/document-events', {
          documentId: summons.id,
          type: 'printed',
        }),
      );

      const actual = await getDocument(summons);
      expect(actual.state).toBe('printed');
      expect(actual.revision).toBeGreaterThan(summons.revision);
    });

    test('an extension moves the current deadline only', async () => {
      const summons = await issue(control);
      const dueOn = addDays(summons.dueOn, 10);

      await record(sworn, '/follow-ups', {
        documentId: summons.id,
        type: 'extended',
        dueOn,
        note: 'Permit applied for.',
      });

      expect(await getDocument(summons)).toMatchObject({
        dueOn: summons.dueOn,
        currentDueOn: dueOn,
      });
    });

    test("a visit that syncs late does not overwrite a newer one's progress", async () => {
      await record(control, '/visits', { progressPct: 70 });

      await record(sworn, '/visits', {
        progressPct: 40,
        occurredAt: '2026-01-01T00:00:00Z',
      });

      expect((await getProperty()).progressPct).toBe(70);
    });

    test("a delivery attempt is in the history, whose revision is the property's", async () => {
      const summons = await issue(control);
      const event = await record(control, '/delivery-attempts', {
        documentId: summons.id,
        method: 'refused',
      });

      const history = await control.get(`/properties/${property.id}/history`);

      expectSchema('CaseHistory', history);
      expect(history).toMatchObject({
        events: [event],
        historyRevision: (await getProperty()).historyRevision,
      });
    });
  });

  describe('photos', () => {
    test('a document is complete once its photos have arrived or are declared lost', async () => {
      const [arriving, lost] = [createUniqueJpeg(), createUniqueJpeg()].map(
        jpeg => ({ ...jpeg, id: createId() }),
      );
      const summons = await issue(control, { photos: [arriving, lost] });

      expectSchema(
        'Photo',
        await upload(control, arriving, {
          id: arriving.id,
          ownerType: 'summons',
          ownerId: summons.id,
        }),
      );
      const incomplete = await getDocument(summons);
      await record(control, '/photo-losses', {
        documentId: summons.id,
        photoId: lost.id,
      });

      expect(incomplete.photosComplete).toBe(false);
      expect((await getDocument(summons)).photosComplete).toBe(true);
    });

    test('the same ID with other bytes gets 409 and changes nothing', async () => {
      const jpeg = createUniqueJpeg();
      const { id } = await upload(control, jpeg);

      await expectProblem(
        upload(control, createUniqueJpeg(), { id }),
        409,
        'id_conflict',
      );

      await control.download({
        path: `/photos/${id}/image`,
        filePath: id,
        contentType: 'image/jpeg',
      });
      expect(await control.services.files.hash(id)).toBe(jpeg.sha256);
    });

    test('bytes that do not match their hash get 422', async () => {
      await expectProblem(
        upload(control, createUniqueJpeg(), { sha256: '0'.repeat(64) }),
        422,
        'photo_hash_mismatch',
      );
    });
  });

  describe('change feed', () => {
    test('a first download has the settings, the profile and the register', async () => {
      const feed = await readFeed(control);

      expect(feed.list('settings')).toContainEqual(
        await control.get('/settings'),
      );
      expect(feed.list('profile')).toMatchObject([{ id: control.officerId }]);
      expect(feed.list('property')).toContainEqual(property);
    });

    test("a later download has what changed, without other officers' documents", async () => {
      const { cursor } = await readFeed(control);
      const ownDocument = await issue(control);
      await issue(sworn);

      const feed = await readFeed(control, cursor);

      expect(feed.list('document')).toMatchObject([{ id: ownDocument.id }]);
      expect(feed.list('property')).toEqual([await getProperty()]);
    });

    test('a returned signature request reaches its author with the comment', async () => {
      const request = await issue(control, { type: 'signatureRequest' });
      const { cursor } = await readFeed(control);

      await record(sworn, '/signature-returns', {
        signatureRequestId: request.id,
        note: 'Add the height.',
      });

      const feed = await readFeed(control, cursor);
      expect(feed.list('signatureRequest')).toMatchObject([
        { status: 'returned', returnComment: 'Add the height.' },
      ]);
    });
  });

  describe('hub', () => {
    let hub;
    let notifications;
    let reconnectionCount;

    beforeEach(async () => {
      notifications = [];
      reconnectionCount = 0;
      hub = createHub({
        ...compliance,
        onDocumentChanged: notification => notifications.push(notification),
        onReconnected: () => reconnectionCount++,
        onClosed() {},
      });
      await hub.connect();
    });

    afterEach(() => hub.disconnect());

    test('pushes the number and the review to the author only', async () => {
      await issue(control);
      const { id: documentId, number } = await issue(compliance, {
        type: 'compliance',
      });

      await supervisor.post(`/compliance/${documentId}/review`, {
        outcome: 'accepted',
      });
      await waitUntil(() => notifications.length >= 2);

      expect(notifications).toEqual([
        { documentId, number, state: 'submitted' },
        { documentId, number, state: 'reviewed' },
      ]);
    });

    test('closes when its session ends', async () => {
      const client = await signInClient(backend, 'control');
      const onClosed = jest.fn();
      await createHub({
        ...client,
        onDocumentChanged() {},
        onReconnected() {},
        onClosed,
      }).connect();

      await client.request({ method: 'DELETE', path: '/auth/session' });
      await waitUntil(() => onClosed.mock.calls.length > 0);

      expect(onClosed).toHaveBeenCalledTimes(1);
    });

    test('reconnects after the server restarts, and pushes again', async () => {
      await backend.restart(async () => {});
      await waitUntil(() => reconnectionCount > 0);

      const { id } = await issue(compliance, { type: 'compliance' });
      await waitUntil(() => notifications.length > 0);

      expect(notifications).toMatchObject([{ documentId: id }]);
    });
  });

  test('the requests in an outbox of the first release are accepted', async () => {
    const requests = await loadFormat1(createFakePhone(backend));
    const acceptedIds = [];

    for (const { id, path, body, photoBytes } of requests) {
      const client = path === '/compliance' ? compliance : sworn;
      const record = await (photoBytes
        ? postPhoto(client, JSON.parse(body), new File([photoBytes], id))
        : postRecord(client, { id, path, body }));
      acceptedIds.push(record.id);
    }

    expect(acceptedIds).toHaveLength(12);
  });
});
