import { execFileSync } from 'node:child_process';
import { createId } from '../../src/domain/id';
import { createIssue } from '../fixtures/records';
import { signInClient } from '../support/apiClients';
import { startApp } from '../support/startApp';
import { waitUntil } from '../support/waitUntil';
import { setUpDeployment } from './deployment';
import {
  createProperty,
  downloadBytes,
  issueWithPhoto,
  waitForJobs,
} from './steps';

const deployment = setUpDeployment();
let supervisor;
let property;

beforeAll(async () => {
  supervisor = await signInClient(deployment, 'supervisor');
  const { items: officers } = await supervisor.get('/officers');
  property = await createProperty(
    supervisor,
    officers.map(officer => officer.id),
  );
});

const startAppOnReplica = (replica, role) =>
  startApp(
    {
      network: deployment.network,
      authorize: deployment.authorize,
      serverUrl: replica.url,
    },
    role,
  );

test('a summons issued offline gets its number when the network returns', async () => {
  const app = await startApp(deployment, 'control');
  app.phone.setOnline(false);
  const { id, number } = await issueWithPhoto(app, property);
  expect(number).toBeUndefined();

  app.phone.setOnline(true);
  await app.waitForSync();

  expect(await app.read('document', id)).toMatchObject({
    number: expect.stringMatching(/^WRN-\d{4}-\d{5}$/),
    photosComplete: true,
  });
});

test.each([
  ['stoppage', 'sworn'],
  ['report', 'sworn'],
  ['compliance', 'compliance'],
])('a share link serves the final PDF of a %s', async (type, role) => {
  const { id, number } = await issueWithPhoto(
    await startApp(deployment, role),
    property,
    type,
  );
  await waitForJobs(deployment);

  const { url } = await supervisor.post(`/documents/${id}/share`, {
    id: createId(),
  });

  const text = execFileSync('pdftotext', ['-', '-'], {
    input: await downloadBytes(url),
  });
  expect(String(text)).toContain(number);
});

test("a ticket's QR code opens a page with the document's number", async () => {
  const { id, number } = await issueWithPhoto(
    await startApp(deployment, 'control'),
    property,
  );

  const page = await downloadBytes(`${deployment.serverUrl}/verify/${id}`);

  expect(String(page)).toContain(number);
});

test('a phone on one replica is pushed a number from the other', async () => {
  const [firstReplica, secondReplica] = deployment.replicas;
  const idleApp = await startAppOnReplica(firstReplica, 'sworn');
  const issuingApp = await startAppOnReplica(secondReplica, 'sworn');
  await waitUntil(async () =>
    /active_requests{route="GET \/hub"} 1/.test(
      await downloadBytes(firstReplica.metricsUrl),
    ),
  );

  const { number } = await issuingApp.actions.issueDocument(
    createIssue(property),
  );
  const searchCache = async () =>
    (await idleApp.read('search', number)).documents;

  // This wait ends before the phone's first poll.
  await waitUntil(async () => (await searchCache()).length > 0);
  expect(await searchCache()).toMatchObject([{ number }]);
});

test('every invited officer gets mail', async () => {
  await waitForJobs(deployment);

  const actual = (await deployment.fakeServices.listMail()).map(
    message => message.to,
  );

  expect(actual).toEqual(
    expect.arrayContaining([
      'control@aplomb.test',
      'sworn@aplomb.test',
      'compliance@aplomb.test',
    ]),
  );
});

test('metrics are served on their own listener only', async () => {
  const [{ url, metricsUrl }] = deployment.replicas;

  expect(String(await downloadBytes(metricsUrl))).toContain(
    'go_sql_open_connections',
  );
  expect((await fetch(`${url}/metrics`)).status).toBe(404);
});
