// Starts the dev server and the browser preview, and stops both when either ends.
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import concurrently from 'concurrently';

const POLL_INTERVAL_MS = 300;

const serverPort = process.env.PORT ?? '8080';
const previewPort = process.env.PREVIEW_PORT ?? '8090';
const serverUrl = `http://${process.env.HOST ?? '127.0.0.1'}:${serverPort}`;
const previewUrl = `http://127.0.0.1:${previewPort}`;

async function waitUntilReady(url) {
  while (
    !(await fetch(url).then(
      response => response.ok,
      () => false,
    ))
  ) {
    await sleep(POLL_INTERVAL_MS);
  }
}

function printInstructions() {
  const testLogins = JSON.parse(
    readFileSync(new URL('testLogins.json', import.meta.url)),
  );
  console.log(
    `\nPreview  ${previewUrl}\nAPI      ${serverUrl}\n\nTest logins (no password):`,
  );
  for (const { email, label } of testLogins) {
    console.log(`  ${label.padEnd(24)}${email}`);
  }
  console.log('\nCtrl-C stops everything.');
}

if (spawnSync('go', ['version']).error) {
  console.error(
    'Go is required, and `go` is not on PATH: see https://go.dev/doc/install',
  );
  process.exit(1);
}

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'go -C server run ./dev',
      env: { CGO_ENABLED: '0', PORT: serverPort },
    },
    {
      name: 'preview',
      command: `metro serve --config dev/preview/metro.config.js --host 127.0.0.1 --port ${previewPort}`,
      env: { SERVER_URL: serverUrl },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['cyan', 'magenta'] },
);
result.then(
  () => process.exit(0),
  () => process.exit(1),
);

// Requesting the bundle builds it, so the page is ready when its address is printed.
await Promise.all([
  waitUntilReady(`${serverUrl}/readyz`),
  waitUntilReady(
    `${previewUrl}/dev/index.preview.bundle?platform=web&dev=true&lazy=false`,
  ),
]);
printInstructions();
