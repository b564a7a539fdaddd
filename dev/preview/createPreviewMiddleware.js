const path = require('node:path');
const connect = require('connect');
const serveStatic = require('serve-static');

const PROJECT_ROOT = path.resolve(__dirname, '../..');

const DIRECTORIES_BY_URL_PATH = {
  '/': 'dev/preview/public',
  '/town': 'dev/town',
  '/vendor/canvaskit': 'node_modules/canvaskit-wasm/bin/full',
  '/vendor/dejavu': 'node_modules/dejavu-fonts-ttf/ttf',
  '/vendor/ionicons': 'node_modules/@react-native-vector-icons/ionicons/fonts',
  '/vendor/pdfjs': 'node_modules/pdfjs-dist/build',
  '/vendor/sqlite': 'node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm',
};

/** Serves everything that the preview loads, except the app's bundle. */
function createPreviewMiddleware(serverUrl) {
  const middleware = connect();
  middleware.use('/config.json', (request, response) =>
    response.end(JSON.stringify({ serverUrl })),
  );
  for (const [urlPath, directory] of Object.entries(DIRECTORIES_BY_URL_PATH)) {
    middleware.use(urlPath, serveStatic(path.join(PROJECT_ROOT, directory)));
  }
  return middleware;
}

module.exports = { createPreviewMiddleware };
