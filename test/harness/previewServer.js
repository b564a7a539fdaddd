import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { createPreviewMiddleware } from '../../dev/preview/createPreviewMiddleware';

/** Serves the preview on a free port, with the bundle of the global setup in place of Metro. */
export async function startPreviewServer(serverUrl) {
  const server = createPreviewMiddleware(serverUrl)
    .use('/dev/index.preview.bundle', (request, response) => {
      response.writeHead(200, {
        'Content-Type': 'text/javascript; charset=utf-8',
        'Cache-Control': 'max-age=3600',
      });
      createReadStream(process.env.PREVIEW_BUNDLE_PATH).pipe(response);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
