import { expect, getDateFromToday, test } from '../harness';
import {
  advanceDays,
  openFollowUp,
  startDeliveryAttempt,
} from '../harness/caseSteps';
import {
  finalizeForm,
  getCaseHistory,
  issueOnServer,
  openTab,
  signForm,
} from '../harness/documentSteps';
import { openIssuedDocument, pressPrint } from '../harness/printerSteps';

test.use({ seed: 'logins' });

async function openNewWarning(app, server) {
  const property = await server.createProperty({ assignedTo: ['sworn'] });
  const warning = await issueOnServer(server, 'sworn', property);
  await app.signIn('sworn');
  await openFollowUp(app, warning);
  return { property, warning };
}

async function fetchEvents(server, property) {
  return (await getCaseHistory(server, property)).events;
}

async function fetchPdf(server, { id }) {
  const { token } = await server.getSession('sworn');
  const response = await fetch(`${server.url}/documents/${id}/pdf`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  return Buffer.from(await response.arrayBuffer());
}

/** Resolves to what issuing fixed: the document without its derived members, and its PDF. */
async function fetchOriginal(server, { id }) {
  const document = await server.request('sworn', 'GET', `/documents/${id}`);
  return {
    document: { ...document, followUpStatus: null, revision: null },
    pdf: await fetchPdf(server, document),
  };
}

/** Waits for the document whose number starts with `prefix`, and resolves to its original. */
async function fetchIssued(app, server, prefix) {
  const number = await app.page
    .getByRole('heading', { name: new RegExp(`^${prefix}-`) })
    .textContent();
  const { items } = await server.request(
    'sworn',
    'GET',
    `/documents?q=${number}`,
  );
  return fetchOriginal(server, items[0]);
}

/** Restarts the app and opens the only open summons from Home. */
async function openFromFollowUps(app) {
  await app.start();
  await app.pressRow(/^Follow-ups/);
  await app.pressRow('1 day overdue');
}

test('a served Warning escalates to a Work Stoppage Order, which is lifted, and no original changes', async ({
  app,
  server,
}) => {
  test.slow();
  const { property } = await openNewWarning(app, server);
  const warning = await fetchIssued(app, server, 'WRN');
  await startDeliveryAttempt(app, 'handedOver');
  await signForm(app);
  await app.press('Record service');
  await expect.poll(() => fetchEvents(server, property)).toHaveLength(1);

  await advanceDays(app, server, 16);
  await openFromFollowUps(app);
  await app.press('Prepare a Notice');
  await app.pressOption('Work Stoppage Order');
  await finalizeForm(app);
  const order = await fetchIssued(app, server, 'WSO');
  expect(await server.findProperty(property.address)).toMatchObject({
    workStopped: true,
  });

  await openTab(app, 'followUp');
  await app.press('Lift this order');
  await app.page
    .getByRole('textbox')
    .first()
    .fill('A permit has been granted.');
  await finalizeForm(app);
  await fetchIssued(app, server, 'LFT');

  const { documents } = await getCaseHistory(server, property);
  const statuses = Object.fromEntries(
    documents.map(({ type, followUpStatus }) => [type, followUpStatus]),
  );
  expect(statuses).toEqual({ warning: 'escalated', stoppage: 'lifted' });
  expect(await fetchOriginal(server, warning.document)).toEqual(warning);
  expect(await fetchOriginal(server, order.document)).toEqual(order);
});

test('posting on site needs a photo', async ({ app, server }) => {
  await openNewWarning(app, server);
  await startDeliveryAttempt(app, 'postedOnSite');

  await app.press('Record service');

  await expect(app.getText('Add a photo of the posted paper')).toBeVisible();
});

test('an attempt keeps only the fields of its method', async ({
  app,
  server,
}) => {
  const { property } = await openNewWarning(app, server);
  await startDeliveryAttempt(app, 'mailed');
  await app.fill('Tracking number', '1A2345');

  await app.pressOption('Nobody present');
  await app.press('Record service');

  await expect.poll(() => fetchEvents(server, property)).toHaveLength(1);
  const [actual] = await fetchEvents(server, property);
  expect(actual.method).toBe('nobodyPresent');
  expect(actual).not.toHaveProperty('trackingNumber');
});

test('the reminder on a printed summons ends once an attempt is recorded', async ({
  app,
  server,
}) => {
  await openIssuedDocument({ app, server });
  await pressPrint(app);
  await app.pressRow('Record how it was served');
  await app.pressOption('Nobody present');

  await app.press('Record service');

  await expect(app.getButton('Print')).toBeVisible();
  await expect(app.getText('Record how it was served')).toBeHidden();
});

test('a summons marked as complied offers no further outcome', async ({
  app,
  server,
}) => {
  await openNewWarning(app, server);
  await app.setDevice({ isAirplaneMode: true });
  await app.pressRow('Mark as complied');

  await app.press('Mark as complied');

  await expect(app.getText('Owner complied')).toBeVisible();
  await expect(app.getText('Record an outcome')).toBeHidden();
});

test('a withdrawal needs a reason', async ({ app, server }) => {
  await openNewWarning(app, server);
  await app.pressRow('Withdraw the summons');

  await app.press('Withdraw the summons');

  await expect(app.getText('Enter the reason')).toBeVisible();
});

test('an extension made offline shows at once and syncs later', async ({
  app,
  server,
}) => {
  const { warning } = await openNewWarning(app, server);
  const dueOn = getDateFromToday(40);
  await app.setDevice({ isAirplaneMode: true });

  await app.pressRow('Extend the deadline');
  await app.pickDate('New deadline', dueOn);
  await app.fill('Reason', 'A permit application is under review.');
  await app.press('Extend the deadline');

  await expect(app.getText('40 days left')).toBeVisible();
  await app.setDevice({ isAirplaneMode: false });
  await expect
    .poll(() => server.request('sworn', 'GET', `/documents/${warning.id}`))
    .toMatchObject({ currentDueOn: dueOn, dueOn: warning.dueOn });
});
