import createClient from 'openapi-fetch';
import { AppError } from '../domain/appError';
import { createId } from '../domain/id';
import { serializeJson } from '../domain/text';

const DEFAULT_TIMEOUT_MS = 20000;
// A case file can take any time on a slow link, so only a stalled download is cut.
const DOWNLOAD_IDLE_TIMEOUT_MS = 120000;

function createUnexpectedResponseError(status) {
  return new AppError(
    'unexpected_response',
    `The reply with status ${status} is not from the API`,
  );
}

function parseJson(text, status) {
  try {
    return JSON.parse(text);
  } catch {
    throw createUnexpectedResponseError(status);
  }
}

/** Only problem JSON counts as the server's answer: a proxy or captive portal can send any status. */
function createResponseError(status, problem) {
  if (problem?.status !== status || typeof problem.code !== 'string') {
    return createUnexpectedResponseError(status);
  }
  return new AppError(problem.code, problem.detail ?? problem.title, {
    status,
    fields: problem.fields,
  });
}

function serializeBody(body) {
  return typeof body === 'string' || body instanceof FormData
    ? body
    : serializeJson(body);
}

/**
 * Creates the HTTP client of one session. Every failure is an `AppError`.
 *
 * @param {object} options
 * @param {string} [options.token] absent before sign-in
 * @param {(error: AppError) => void} [options.onUnauthorized] called when the server rejects `token`
 * @param {(sample: {serverTime: number, sentAt: number}) => void} [options.onServerTime]
 */
export function createApiClient({
  services,
  token,
  onUnauthorized,
  onServerTime,
}) {
  const { serverUrl, network, files, clock } = services;
  const httpClient = createClient({
    baseUrl: serverUrl,
    fetch: httpRequest => network.fetch(httpRequest),
    bodySerializer: serializeBody,
  });
  const activeControllers = new Set();
  let isClosed = false;

  function createHeaders() {
    return {
      ...(token && { Authorization: `Bearer ${token}` }),
      'X-Sent-At': new Date(clock.now()).toISOString(),
    };
  }

  function throwResponseError(status, problem) {
    const error = createResponseError(status, problem);
    if (error.status === 401) {
      onUnauthorized?.(error);
    }
    throw error;
  }

  /** Runs `transfer(signal, restartTimeout)`, and converts its failure to the code of the cause. */
  async function runTransfer(transfer, { timeoutMs, signal }) {
    if (isClosed || signal?.aborted) {
      throw new AppError('request_cancelled', 'The request was cancelled');
    }
    const controller = new AbortController();
    const abort = () => controller.abort();
    let hasTimedOut = false;
    let timer;
    function restartTimeout() {
      clearTimeout(timer);
      timer = setTimeout(() => {
        hasTimedOut = true;
        abort();
      }, timeoutMs);
    }
    restartTimeout();
    signal?.addEventListener('abort', abort);
    activeControllers.add(controller);
    try {
      return await transfer(controller.signal, restartTimeout);
    } catch (error) {
      if (hasTimedOut) {
        throw new AppError('request_timeout', `No reply in ${timeoutMs} ms`);
      }
      if (controller.signal.aborted) {
        throw new AppError('request_cancelled', 'The request was cancelled');
      }
      const code =
        error.code === 'disk_full' ? error.code : 'network_unreachable';
      throw new AppError(code, error.message);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
      activeControllers.delete(controller);
    }
  }

  /**
   * Resolves to the reply's JSON. `body` is an object, serialised JSON or `FormData`. A reply for
   * which `isExpected` is false is rejected.
   */
  async function request({
    method,
    path,
    params,
    body,
    signal,
    timeoutMs = DEFAULT_TIMEOUT_MS,
    isExpected = () => true,
  }) {
    const sentAt = clock.now();
    const { data, error, response } = await runTransfer(
      transferSignal =>
        httpClient.request(method, path, {
          params,
          body,
          headers: createHeaders(),
          signal: transferSignal,
          parseAs: 'text',
        }),
      { timeoutMs, signal },
    );
    if (!response.ok) {
      throwResponseError(response.status, error);
    }
    const reply =
      response.status === 204 ? null : parseJson(data, response.status);
    if (!isExpected(reply)) {
      throw createUnexpectedResponseError(response.status);
    }
    onServerTime?.({
      serverTime: Date.parse(response.headers.get('Date')),
      sentAt,
    });
    return reply;
  }

  /** Saves a reply of `contentType` at `filePath`. After a failure, `filePath` is unchanged. */
  async function download({
    method = 'GET',
    path,
    body,
    filePath,
    contentType,
    signal,
  }) {
    const partialPath = `${filePath}.${createId()}.partial`;
    try {
      const reply = await runTransfer(
        (transferSignal, restartTimeout) =>
          files.download({
            url: serverUrl + path,
            method,
            headers: {
              ...createHeaders(),
              ...(body && { 'Content-Type': 'application/json' }),
            },
            body: body && serializeBody(body),
            path: partialPath,
            signal: transferSignal,
            onProgress: restartTimeout,
          }),
        { timeoutMs: DOWNLOAD_IDLE_TIMEOUT_MS, signal },
      );
      if (reply.status !== 200) {
        throwResponseError(
          reply.status,
          parseJson(await files.readText(partialPath), reply.status),
        );
      }
      if (!reply.contentType?.startsWith(contentType)) {
        throw createUnexpectedResponseError(reply.status);
      }
      await files.remove(filePath);
      await files.move(partialPath, filePath);
    } finally {
      await files.remove(partialPath);
    }
  }

  /** Cancels the requests in flight and refuses later ones. */
  function close() {
    isClosed = true;
    activeControllers.forEach(controller => controller.abort());
  }

  return { request, download, close };
}
