/* eslint-disable @react-native/no-deep-imports -- These classes are globals on a phone, with no public import. */
import { createFakePhone } from '../../test/fakes/phone';
import { createApiClient } from './client';
import { postPhoto } from './records';

// React Native's URL module reads this native module when it loads.
jest.mock('react-native/Libraries/Blob/NativeBlobModule', () => ({
  getConstants: () => ({}),
}));

const SERVER_URL = 'https://aplomb.invalid';

function createClient(fetch, options) {
  const phone = createFakePhone({ serverUrl: SERVER_URL, network: { fetch } });
  return {
    phone,
    client: createApiClient({
      services: phone.startProcess(),
      token: 'token',
      ...options,
    }),
  };
}

function neverAnswer({ signal }) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(signal.reason)),
  );
}

describe("on React Native's own URL, Request and FormData", () => {
  const nodeGlobals = { URL, URLSearchParams, FormData, Request, Headers };
  let sentRequest;
  let client;

  beforeEach(() => {
    const { URL, URLSearchParams } = require('react-native/Libraries/Blob/URL');
    const FormData = require('react-native/Libraries/Network/FormData').default;
    Object.assign(global, { URL, URLSearchParams, FormData });
    const { Request, Headers } = require('whatwg-fetch');
    Object.assign(global, { Request, Headers });
    ({ client } = createClient(async request => {
      sentRequest = request;
      return Response.json({ id: 'photo', sha256: 'hash' });
    }));
  });

  afterEach(() => Object.assign(global, nodeGlobals));

  test('parameters are encoded into the URL', async () => {
    await client.request({
      method: 'GET',
      path: '/properties/{id}',
      params: { path: { id: 'a/b' }, query: { q: 'é&x=1', cursor: undefined } },
    });

    expect(sentRequest.url).toBe(
      `${SERVER_URL}/properties/a%2Fb?q=%C3%A9%26x%3D1`,
    );
    expect(sentRequest.headers.get('Authorization')).toBe('Bearer token');
  });

  test('a photo is sent as a file part, and the platform sets the content type', async () => {
    await postPhoto(
      client,
      { id: 'photo', sha256: 'hash', lat: 43.3 },
      { uri: 'file:///photo.jpg', name: 'photo.jpg' },
    );

    expect(sentRequest._bodyInit.getParts()).toMatchObject([
      { fieldName: 'id', string: 'photo' },
      { fieldName: 'sha256', string: 'hash' },
      { fieldName: 'lat', string: '43.3' },
      { fieldName: 'file', uri: 'file:///photo.jpg' },
    ]);
    expect(sentRequest.headers.has('Content-Type')).toBe(false);
  });
});

test('a request that gets no reply times out', async () => {
  const { client } = createClient(neverAnswer);

  await expect(
    client.request({ method: 'GET', path: '/me', timeoutMs: 1 }),
  ).rejects.toMatchObject({ code: 'request_timeout' });
});

test('closing cancels the requests in flight and the later ones', async () => {
  const { client } = createClient(neverAnswer);
  const requestInFlight = client.request({ method: 'GET', path: '/me' });

  client.close();

  await expect(requestInFlight).rejects.toMatchObject({
    code: 'request_cancelled',
  });
  await expect(
    client.request({ method: 'GET', path: '/me' }),
  ).rejects.toMatchObject({ code: 'request_cancelled' });
});

describe('download', () => {
  const request = {
    path: '/documents/a/pdf',
    filePath: 'a.pdf',
    contentType: 'application/pdf',
  };

  test('saves a reply of the expected type', async () => {
    const { client, phone } = createClient(
      async () =>
        new Response('%PDF', {
          headers: { 'Content-Type': 'application/pdf' },
        }),
    );

    await client.download(request);

    expect([...phone.files.keys()]).toEqual(['a.pdf']);
  });

  test.each([
    ['a captive portal', () => new Response('<html>'), 'unexpected_response'],
    [
      'a problem',
      () => Response.json({ status: 404, code: 'not_found' }, { status: 404 }),
      'not_found',
    ],
  ])('leaves no file after %s', async (_name, createResponse, code) => {
    const { client, phone } = createClient(async () => createResponse());

    await expect(client.download(request)).rejects.toMatchObject({ code });
    expect(phone.files.size).toBe(0);
  });

  describe('of ten chunks', () => {
    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.useRealTimers());

    /** Resolves to the error of the download, or to undefined. */
    async function downloadChunks(intervalMs) {
      async function* generateChunks(signal) {
        for (let index = 0; index < 10; index++) {
          await new Promise(resolve => setTimeout(resolve, intervalMs));
          signal.throwIfAborted();
          yield Uint8Array.of(index);
        }
      }
      const { client } = createClient(async ({ signal }) => ({
        status: 200,
        headers: new Headers({ 'Content-Type': 'application/pdf' }),
        body: generateChunks(signal),
      }));
      const outcome = client.download(request).catch(error => error);
      await jest.runAllTimersAsync();
      return outcome;
    }

    test('outlasts the timeout while they keep arriving', async () => {
      expect(await downloadChunks(100000)).toBeUndefined();
    });

    test('times out when they stall', async () => {
      expect(await downloadChunks(130000)).toMatchObject({
        code: 'request_timeout',
      });
    });
  });
});
