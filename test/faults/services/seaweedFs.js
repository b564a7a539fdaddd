import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { findFreePorts, requireOk, Service } from './processes';

const BUCKET_NAME = 'aplomb';
const COMPONENTS = ['master', 'volume', 'filer', 's3'];
const PORT_OPTIONS = COMPONENTS.flatMap(component => [
  `${component}.port`,
  `${component}.port.grpc`,
]);

/** Creates a SeaweedFS server whose S3 credentials can only read and write the bucket. */
export async function createSeaweedFs(directory) {
  const dataDirectory = path.join(directory, 'seaweedfs');
  const credentials = { accessKey: randomUUID(), secretKey: randomUUID() };
  const identity = {
    name: 'aplomb',
    credentials: [credentials],
    actions: [`Read:${BUCKET_NAME}`, `Write:${BUCKET_NAME}`],
  };
  await mkdir(dataDirectory);
  await writeFile(
    path.join(dataDirectory, 's3.json'),
    JSON.stringify({ identities: [identity] }),
  );

  const freePorts = await findFreePorts(PORT_OPTIONS.length);
  const ports = Object.fromEntries(
    PORT_OPTIONS.map((name, index) => [name, freePorts[index]]),
  );
  const options = {
    ...ports,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    dir: dataDirectory,
    'master.telemetry': false,
    'master.electionTimeout': '1s',
    'master.volumeSizeLimitMB': 128,
    'volume.max': 32,
    'filer.localSocket': path.join(directory, 'filer.sock'),
    s3: true,
    's3.config': 's3.json',
    's3.iam': false,
    's3.localSocket': path.join(directory, 's3.sock'),
    's3.port.iceberg': 0,
  };
  const endpoint = `http://127.0.0.1:${ports['s3.port']}`;
  // Without the caller's variables, which can hold cloud credentials.
  const spawnOptions = {
    cwd: dataDirectory,
    env: { PATH: process.env.PATH, AWS_EC2_METADATA_DISABLED: 'true' },
  };
  return {
    service: new Service({
      command: 'weed',
      args: [
        '-logtostderr',
        'server',
        ...Object.entries(options).map(([name, value]) => `-${name}=${value}`),
      ],
      spawnOptions,
      logPath: path.join(directory, 'seaweedfs.log'),
      requireReady: () => requireOk(`${endpoint}/healthz`),
    }),
    environment: {
      S3_BUCKET: BUCKET_NAME,
      S3_ENDPOINT: endpoint,
      S3_ACCESS_KEY_ID: credentials.accessKey,
      S3_SECRET_ACCESS_KEY: credentials.secretKey,
    },
    /** SeaweedFS has no option for the paths of these sockets. */
    async removeSockets() {
      for (const component of COMPONENTS) {
        const port = ports[`${component}.port.grpc`];
        await rm(`/tmp/seaweedfs-${component}-grpc-${port}.sock`, {
          force: true,
        });
      }
    },
    createBucket() {
      const getAddress = component =>
        `127.0.0.1:${ports[`${component}.port`]}.${ports[`${component}.port.grpc`]}`;
      execFileSync(
        'weed',
        [
          'shell',
          `-master=${getAddress('master')}`,
          `-filer=${getAddress('filer')}`,
        ],
        {
          ...spawnOptions,
          input: `s3.bucket.create -name ${BUCKET_NAME}\n`,
          stdio: 'pipe',
        },
      );
    },
  };
}
