// Builds the production binary from a fresh clone of HEAD and runs the scenarios of this directory
// against it. Arguments go to Jest. docs/operations.md lists the programs that it needs.
import { execFileSync, spawnSync } from 'node:child_process';
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

function buildBinaries(runDirectory) {
  const cloneDirectory = path.join(runDirectory, 'clone');
  execFileSync('git', ['clone', '--quiet', PROJECT_DIRECTORY, cloneDirectory]);
  execFileSync(
    'go',
    [
      'build',
      '-trimpath',
      '-o',
      runDirectory,
      './cmd/aplomb',
      './dev/fakeservices',
    ],
    {
      cwd: path.join(cloneDirectory, 'server'),
      env: { ...process.env, CGO_ENABLED: '0' },
    },
  );
  rmSync(cloneDirectory, { recursive: true });
}

function createCertificate(runDirectory) {
  const options =
    'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out certificate.pem';
  execFileSync('openssl', options.split(' '), {
    cwd: runDirectory,
    stdio: 'pipe',
  });
}

const runDirectory = mkdtempSync(path.join(tmpdir(), 'aplomb-faults-'));
// Under root, PostgreSQL runs as another user, who must reach its data directory.
chmodSync(runDirectory, 0o711);
buildBinaries(runDirectory);
createCertificate(runDirectory);

const { status } = spawnSync(
  'npx',
  [
    'jest',
    '--config=test/faults/jest.config.js',
    '--runInBand',
    '--verbose',
    ...process.argv.slice(2),
  ],
  {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
    env: {
      ...process.env,
      FAULT_RUN_DIRECTORY: runDirectory,
      NODE_EXTRA_CA_CERTS: path.join(runDirectory, 'certificate.pem'),
    },
  },
);
if (status === 0) {
  rmSync(runDirectory, { recursive: true });
} else {
  console.error(`The services' logs and data are in ${runDirectory}`);
  process.exitCode = 1;
}
