// Values for a fake phone's `interceptRequest`.

export const passThrough = (request, send) => send(request);

export async function loseRequest() {
  throw new TypeError('Network request failed');
}

export async function loseReply(request, send) {
  await send(request);
  throw new TypeError('Network request failed');
}

/** Answers as a proxy or a captive portal does, without reaching the server. */
export function answerWithHtml(status) {
  return async () =>
    new Response('<html>Sign in to use this network</html>', {
      status,
      headers: { 'Content-Type': 'text/html' },
    });
}

/** Applies `fault` to the requests for `path` only. */
export function limitToPath(path, fault) {
  return (request, send) =>
    (new URL(request.url).pathname === path ? fault : passThrough)(
      request,
      send,
    );
}
