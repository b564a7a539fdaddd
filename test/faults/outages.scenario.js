import { setTimeout as sleep } from 'node:timers/promises';
import { readAllPages, signInClient } from '../support/apiClients';
import { setUpDeployment } from './deployment';
import { Load } from './load';
import { createProperty, PROPERTY_ADDRESS, waitForJobs } from './steps';

const CLIENT_COUNT = 16;
/** Documents issued at full speed before each outage, and again after it. */
const BURST_DOCUMENT_COUNT = 80;
// Longer than the jobs' poll interval, so that each job meets each outage.
const OUTAGE_MS = 8000;
// Issuing continues through most outages. This pause keeps the backlog of PDFs short.
const OUTAGE_PAUSE_MS = 1500;

const deployment = setUpDeployment();
const countsByOutage = {};
let supervisor;
let load;

const listReplicaServices = () =>
  deployment.replicas.map(({ service }) => service);

async function waitOutOutage() {
  load.pauseMs = OUTAGE_PAUSE_MS;
  await sleep(OUTAGE_MS);
}

async function killAndRestart(...services) {
  await Promise.all(services.map(service => service.kill()));
  await waitOutOutage();
  await Promise.all(services.map(service => service.start()));
}

async function suspendAndResume(service) {
  await service.suspend();
  await waitOutOutage();
  service.resume();
}

async function restartReplicasInTurn() {
  for (const service of listReplicaServices()) {
    expect(await service.kill('SIGTERM')).toBe(0);
    await service.start();
  }
}

const OUTAGES = [
  ['PostgreSQL crashes', () => killAndRestart(deployment.postgres.service)],
  ['PostgreSQL hangs', () => suspendAndResume(deployment.postgres.service)],
  [
    'Redis is killed and returns empty',
    () => killAndRestart(deployment.redis.service),
  ],
  ['Redis hangs', () => suspendAndResume(deployment.redis.service)],
  ['S3 is killed', () => killAndRestart(deployment.s3.service)],
  ['S3 hangs', () => suspendAndResume(deployment.s3.service)],
  ['SMTP refuses connections', () => killAndRestart(deployment.smtpRelay)],
  ['SMTP hangs', () => suspendAndResume(deployment.smtpRelay)],
  ['both servers are killed', () => killAndRestart(...listReplicaServices())],
  ['the servers restart in turn', restartReplicasInTurn],
];

const getLoadCounts = () => ({
  documents: load.numbersById.size,
  photos: load.photoIds.length,
  retries: load.retryCount,
});

const listNumbers = prefix =>
  [...load.numbersById.values()].filter(number => number.startsWith(prefix));

async function listMailedStoppageNumbers() {
  const messages = await deployment.fakeServices.listMail();
  return messages.flatMap(({ subject }) => subject.match(/WSO-[\d-]+/) ?? []);
}

beforeAll(async () => {
  supervisor = await signInClient(deployment, 'supervisor');
  const assignments = [];
  for (let index = 0; index < CLIENT_COUNT; index++) {
    assignments.push({
      client: await signInClient(deployment, 'sworn'),
      property: await createProperty(supervisor),
    });
  }
  load = new Load(assignments);
});

describe('under load', () => {
  test.each(OUTAGES)(
    'no request is refused and every job completes when %s',
    async (name, runOutage) => {
      const initialCounts = getLoadCounts();
      load.start();
      try {
        await load.waitForDocuments(BURST_DOCUMENT_COUNT);
        await runOutage();
        load.pauseMs = 0;
        await load.waitForDocuments(BURST_DOCUMENT_COUNT);
      } finally {
        await load.stop();
      }
      const loadEndTime = Date.now();

      expect(load.refusals).toEqual([]);
      await waitForJobs(deployment);

      const { documents, photos, retries } = getLoadCounts();
      countsByOutage[name] = {
        documents: documents - initialCounts.documents,
        photos: photos - initialCounts.photos,
        retries: retries - initialCounts.retries,
        secondsUntilJobsComplete: Math.round((Date.now() - loadEndTime) / 1000),
      };
    },
  );
});

describe('after the outages', () => {
  afterAll(async () => {
    console.table(countsByOutage);
    console.table({
      ...getLoadCounts(),
      stoppages: listNumbers('WSO').length,
      stoppageMailMessages: (await listMailedStoppageNumbers()).length,
      auditEntries: await deployment.postgres.countRows('audit_entries'),
    });
  });

  test('the server has each acknowledged document under its number, and no other', async () => {
    const documents = await readAllPages(supervisor, '/documents');

    expect(documents).toHaveLength(load.numbersById.size);
    expect(new Map(documents.map(({ id, number }) => [id, number]))).toEqual(
      load.numbersById,
    );
  });

  test.each(['WRN', 'WSO'])(
    'the %s numbers have no gap and no repeat',
    prefix => {
      const actual = listNumbers(prefix)
        .sort()
        .map(number => Number(number.split('-')[2]));

      expect(actual).not.toEqual([]);
      expect(actual).toEqual(actual.map((_, index) => index + 1));
    },
  );

  test('the server has each acknowledged photo once', async () => {
    expect(await deployment.postgres.countRows('photos')).toBe(
      load.photoIds.length,
    );
  });

  test('each document has one final PDF', async () => {
    const actual = await deployment.postgres.countRows(
      `audit_entries WHERE action = 'pdfRendered'`,
    );

    expect(actual).toBe(load.numbersById.size);
  });

  test('verify-audit confirms every chain, record and stored file', async () => {
    const fileCount = load.numbersById.size + load.photoIds.length;

    expect(await deployment.runAplomb('verify-audit')).toMatch(
      new RegExp(`^Every check passed.* files: ${fileCount}\\.$`),
    );
  });

  // At least once: SMTP cannot commit together with PostgreSQL.
  test('the supervisor has mail for each Work Stoppage Order', async () => {
    expect(new Set(await listMailedStoppageNumbers())).toEqual(
      new Set(listNumbers('WSO')),
    );
  });

  test('the log is JSON lines without tokens, secrets or personal data', async () => {
    const { SECRET_KEY, S3_SECRET_ACCESS_KEY, OIDC_CLIENT_SECRET } =
      deployment.environment;
    const forbiddenValues = [
      supervisor.token,
      SECRET_KEY,
      S3_SECRET_ACCESS_KEY,
      OIDC_CLIENT_SECRET,
      '@aplomb.test',
      'Diallo',
      'Kouassi',
      PROPERTY_ADDRESS,
    ];

    const lines = (await deployment.readServerLog()).trimEnd().split('\n');

    expect(lines.filter(line => !line.startsWith('{"time":'))).toEqual([]);
    expect(
      lines.filter(line => forbiddenValues.some(value => line.includes(value))),
    ).toEqual([]);
  });
});
