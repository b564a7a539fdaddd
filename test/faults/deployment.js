import { randomBytes } from 'node:crypto';
import { chmod, mkdtemp, readFile } from 'node:fs/promises';
import path from 'node:path';
import WebSocket from 'ws';
import { followAuthorizeUrl, getTestLogin } from '../../dev/signInAsTestLogin';
import { createId } from '../../src/domain/id';
import { signInClient } from '../support/apiClients';
import { createFakeServices } from './services/fakeServices';
import { createPostgres } from './services/postgres';
import {
  findFreePorts,
  requireOk,
  runCommand,
  Service,
} from './services/processes';
import { createRedis } from './services/redis';
import { Relay } from './services/relay';
import { createSeaweedFs } from './services/seaweedFs';

const RUN_DIRECTORY = process.env.FAULT_RUN_DIRECTORY;
const BINARY_PATH = path.join(RUN_DIRECTORY, 'aplomb');
const REPLICA_COUNT = 2;
const INVITED_LOGIN_KEYS = ['control', 'control2', 'sworn', 'compliance'];

/**
 * Two replicas of the production binary behind a TCP load balancer, with services of their own.
 * It is also a backend for `TestApp` and `signInClient`.
 */
export class Deployment {
  network = { fetch, WebSocket };
  authorize = followAuthorizeUrl;
  #startedServices = [];

  async start() {
    this.directory = await mkdtemp(path.join(RUN_DIRECTORY, 'deployment-'));
    await chmod(this.directory, 0o711);
    await this.#startDependencies();
    const replicaPorts = await findFreePorts(REPLICA_COUNT);
    const loadBalancer = await this.#startService(new Relay(replicaPorts));
    this.serverUrl = `https://127.0.0.1:${loadBalancer.port}`;
    this.environment = {
      ...this.postgres.environment,
      ...this.redis.environment,
      ...this.s3.environment,
      ...this.fakeServices.environment,
      SMTP_PORT: String(this.smtpRelay.port),
      PUBLIC_URL: this.serverUrl,
      SECRET_KEY: randomBytes(32).toString('base64'),
      TLS_CERTIFICATE_FILE: path.join(RUN_DIRECTORY, 'certificate.pem'),
      TLS_KEY_FILE: path.join(RUN_DIRECTORY, 'key.pem'),
      AWS_EC2_METADATA_DISABLED: 'true',
    };

    await this.runAplomb('migrate');
    const { email, fullName, badgeNo } = getTestLogin('supervisor');
    await this.runAplomb(
      'create-supervisor',
      `--email=${email}`,
      `--name=${fullName}`,
      `--badge=${badgeNo}`,
    );
    this.replicas = await Promise.all(
      replicaPorts.map(port => this.#startReplica(port)),
    );
    await this.#inviteOfficers();
  }

  async stop() {
    for (const service of this.#startedServices.reverse()) {
      await service.kill();
    }
    await this.s3?.removeSockets();
  }

  /** Runs a command of the binary with the servers' variables. */
  runAplomb(...args) {
    return runCommand(BINARY_PATH, args, {
      cwd: this.directory,
      env: this.environment,
    });
  }

  async readServerLog() {
    const logs = await Promise.all(
      this.replicas.map(({ service }) =>
        readFile(service.definition.logPath, 'utf8'),
      ),
    );
    return logs.join('');
  }

  /** Resolves to the number of PDFs, thumbnails and mail messages that the jobs have yet to produce. */
  countPendingTasks() {
    return this.postgres.countRows(`(
      SELECT id FROM documents WHERE pdf_sha256 IS NULL
      UNION ALL SELECT id FROM photos WHERE thumbnail_state <> 'stored'
      UNION ALL SELECT id FROM mail_messages WHERE sent_at IS NULL) AS pending`);
  }

  async #startService(service) {
    this.#startedServices.push(service);
    await service.start();
    return service;
  }

  async #startDependencies() {
    this.postgres = await createPostgres(this.directory);
    this.redis = await createRedis(this.directory);
    this.s3 = await createSeaweedFs(this.directory);
    this.fakeServices = createFakeServices(
      this.directory,
      path.join(RUN_DIRECTORY, 'fakeservices'),
    );
    for (const { service } of [
      this.postgres,
      this.redis,
      this.s3,
      this.fakeServices,
    ]) {
      await this.#startService(service);
    }
    this.smtpRelay = await this.#startService(
      new Relay([Number(this.fakeServices.environment.SMTP_PORT)]),
    );
    await this.postgres.runAsAdministrator('CREATE ROLE aplomb LOGIN');
    await this.postgres.runAsAdministrator(
      'CREATE DATABASE aplomb OWNER aplomb',
    );
    this.s3.createBucket();
  }

  async #startReplica(port) {
    const [metricsPort] = await findFreePorts(1);
    const url = `https://127.0.0.1:${port}`;
    const service = new Service({
      command: BINARY_PATH,
      args: ['serve'],
      spawnOptions: {
        cwd: this.directory,
        env: {
          ...this.environment,
          LISTEN_ADDRESS: `127.0.0.1:${port}`,
          METRICS_ADDRESS: `127.0.0.1:${metricsPort}`,
        },
      },
      logPath: path.join(this.directory, `replica-${port}.log`),
      requireReady: () => requireOk(`${url}/readyz`),
    });
    await this.#startService(service);
    return {
      service,
      url,
      metricsUrl: `http://127.0.0.1:${metricsPort}/metrics`,
    };
  }

  async #inviteOfficers() {
    const supervisor = await signInClient(this, 'supervisor');
    for (const key of INVITED_LOGIN_KEYS) {
      const { email, fullName, badgeNo, role } = getTestLogin(key);
      await supervisor.post('/officers', {
        id: createId(),
        email,
        fullName,
        badgeNo,
        role,
      });
    }
  }
}

/** Returns a deployment that runs from before the file's first test until after its last. */
export function setUpDeployment() {
  const deployment = new Deployment();
  beforeAll(() => deployment.start());
  afterAll(() => deployment.stop());
  return deployment;
}
