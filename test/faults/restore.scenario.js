import path from 'node:path';
import { createSiteInput } from '../fixtures/records';
import { readAllPages, signInClient } from '../support/apiClients';
import { TestApp } from '../support/testApp';
import { setUpDeployment } from './deployment';
import { runCommand } from './services/processes';
import {
  createProperty,
  downloadBytes,
  issueWithPhoto,
  waitForJobs,
} from './steps';

const RANGE_SIZE = 100;
const ROLES = ['control', 'sworn', 'control2'];

const deployment = setUpDeployment();
const apps = {};
/** The documents as their phones showed them before the restore. */
const printedDocuments = [];
let supervisor;
let expectedPdfs;
let lostSite;
let lostProperty;
let lostPropertyWithDocument;
let lostDocumentCount;
let unmarkedStartError;
let documentIssuedOffline;
let documentIssuedAfterRestore;

const getDumpPath = () => path.join(deployment.directory, 'aplomb.dump');

const downloadPdfs = () =>
  Promise.all(
    printedDocuments.map(({ id }) =>
      downloadBytes(`${deployment.serverUrl}/documents/${id}/pdf`, supervisor),
    ),
  );

async function issueAndPrint(app, property, type) {
  const document = await issueWithPhoto(app, property, type);
  await app.actions.recordDocumentEvent({
    propertyId: property.id,
    documentId: document.id,
    type: 'printed',
  });
  await app.syncNow();
  printedDocuments.push(await app.read('document', document.id));
}

async function issueRound(property) {
  for (const type of ['warning', 'notice']) {
    await issueAndPrint(apps.control, property, type);
  }
  for (const type of ['warning', 'stoppage', 'report']) {
    await issueAndPrint(apps.sworn, property, type);
  }
}

/** The steps of docs/operations.md. */
async function restoreDatabase() {
  const { postgres, replicas, environment } = deployment;
  await Promise.all(replicas.map(({ service }) => service.kill('SIGTERM')));
  await postgres.runAsAdministrator('DROP DATABASE aplomb');
  await postgres.runAsAdministrator('CREATE DATABASE aplomb OWNER aplomb');
  await runCommand('pg_restore', [
    '--single-transaction',
    '--no-owner',
    `--dbname=${environment.DATABASE_URL}`,
    getDumpPath(),
  ]);
  lostDocumentCount =
    printedDocuments.length - (await postgres.countRows('documents'));
  await deployment.runAplomb('migrate');
  unmarkedStartError = await replicas[0].service.start().catch(error => error);
  await deployment.runAplomb('mark-restored', `--range-size=${RANGE_SIZE}`);
  await Promise.all(replicas.map(({ service }) => service.start()));
}

async function reconnect(role) {
  const app = apps[role];
  app.phone.setOnline(true);
  await app.waitForSync();
  expect(app.session.status).toBe('signedOut');
  await app.signIn(role);
  await app.syncNow();
}

beforeAll(async () => {
  for (const role of ROLES) {
    apps[role] = new TestApp(deployment);
    await apps[role].start();
    await apps[role].signIn(role);
  }
  supervisor = await signInClient(deployment, 'supervisor');
  const property = await createProperty(
    supervisor,
    ROLES.map(role => apps[role].workspace.officerId),
  );
  await Promise.all(ROLES.map(role => apps[role].syncNow()));
  await issueRound(property);
  await runCommand('pg_dump', [
    '--format=custom',
    `--file=${getDumpPath()}`,
    deployment.environment.DATABASE_URL,
  ]);

  await issueRound(property);
  lostSite = await apps.control.actions.reportSite(createSiteInput());
  await issueAndPrint(apps.control, lostSite, 'warning');
  lostProperty = await createProperty(supervisor);
  lostPropertyWithDocument = await createProperty(supervisor);
  await apps.sworn.syncNow();
  await issueAndPrint(apps.sworn, lostPropertyWithDocument, 'stoppage');
  await issueAndPrint(apps.sworn, lostSite, 'notice');
  await apps.control.syncNow();
  expectedPdfs = await downloadPdfs();
  ROLES.forEach(role => apps[role].phone.setOnline(false));
  documentIssuedOffline = await issueWithPhoto(apps.control, property);

  await restoreDatabase();

  // This officer issues before the phones that hold the lost numbers come back.
  await reconnect('control2');
  documentIssuedAfterRestore = await issueWithPhoto(apps.control2, property);
  await reconnect('sworn');
  await reconnect('control');
  supervisor = await signInClient(deployment, 'supervisor');
  await Promise.all(ROLES.map(role => apps[role].syncNow()));
  console.table({
    printedDocumentCount: printedDocuments.length,
    lostDocumentCount,
  });
});

// Inside this block, the phones stop before the deployment does.
describe('after a restore from an older backup', () => {
  afterAll(() => Promise.all(Object.values(apps).map(app => app.kill())));

  test('the server does not start before mark-restored', async () => {
    expect(unmarkedStartError?.message).toMatch('did not start');
    expect(await deployment.readServerLog()).toMatch(
      'run `aplomb mark-restored`',
    );
  });

  test('every printed document is back with its number, state and photo', async () => {
    const actual = await Promise.all(
      printedDocuments.map(({ id }) => supervisor.get(`/documents/${id}`)),
    );

    expect(lostDocumentCount).toBe(8);
    expect(actual).toMatchObject(
      printedDocuments.map(({ id, number, state }) => ({
        id,
        number,
        state,
        photosComplete: true,
        flags: [],
      })),
    );
  });

  test('a new document is numbered past the reserved range', () => {
    const warningCountInBackup = 2;

    const actual = Number(documentIssuedAfterRestore.number.split('-')[2]);

    expect(actual).toBe(warningCountInBackup + RANGE_SIZE + 1);
  });

  test('the server has each document once, including one issued offline', async () => {
    const expected = [
      ...printedDocuments,
      documentIssuedOffline,
      documentIssuedAfterRestore,
    ].map(({ id }) => id);

    const actual = (await readAllPages(supervisor, '/documents')).map(
      ({ id }) => id,
    );

    expect(actual.sort()).toEqual(expected.sort());
  });

  test('every final PDF has the bytes that it had before', async () => {
    expect(await downloadPdfs()).toEqual(expectedPdfs);
  });

  test.each(ROLES)('the outbox of %s is fully synced', async role => {
    const items = await apps[role].read('outboxItems');

    expect(new Set(items.map(item => item.status))).toEqual(
      new Set(['synced']),
    );
  });

  test('a site reported since the backup reaches the other phones again', async () => {
    expect(await apps.sworn.read('property', lostSite.id)).toMatchObject({
      registration: 'reported',
    });
  });

  test('a lost property that has a document returns as a reported site', async () => {
    const actual = await apps.control.read(
      'property',
      lostPropertyWithDocument.id,
    );

    expect(actual).toMatchObject({
      registration: 'reported',
      workStopped: true,
    });
  });

  test('phones drop a lost property that has no document', async () => {
    expect(await apps.control.read('property', lostProperty.id)).toBeNull();
  });

  test('verify-audit passes', async () => {
    await waitForJobs(deployment);

    expect(await deployment.runAplomb('verify-audit')).toMatch(
      'Every check passed',
    );
  });
});
