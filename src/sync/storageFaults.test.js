import { createFakeApi } from '../../test/fakeApi/createFakeApi';
import { capturePhoto, createIssue } from '../../test/fixtures/records';
import { startApp } from '../../test/support/startApp';
import { toProblem } from '../domain/appError';

async function startScenario() {
  const api = createFakeApi();
  api.isHubEnabled = false;
  const property = api.addProperty();
  const app = await startApp(api, 'control');
  return { api, app, property };
}

/** Edits a draft, adds a photo and issues. `confirmed` collects what the officer saw succeed. */
async function runOfficerJourney({ api, app, property }, confirmed) {
  const { workspace, actions } = app;
  const { draft, content } = createIssue(property);
  api.addProperty({ address: '4 Harbour Road' });
  confirmed.draft = await actions.saveDraft({
    ...draft,
    values: { observations: 'Première' },
  });
  confirmed.draft = await actions.saveDraft({
    ...draft,
    values: { observations: 'Deuxième' },
  });
  confirmed.draft = await actions.saveDraft({
    ...confirmed.draft,
    photos: [await capturePhoto(workspace)],
  });
  confirmed.document = await actions.issueDocument({
    draft: confirmed.draft,
    content,
  });
  await app.waitForSync();
}

/** Asserts that the confirmed work is either a draft or a document on the server, and never both. */
async function expectRecovery({ api, app }, confirmed) {
  await app.waitForSync();
  const documents = api.store.list('document');
  const survivors = [...app.state.drafts, ...documents];

  if (confirmed.draft) {
    expect(survivors).toMatchObject([{ id: confirmed.draft.id }]);
    expect(survivors[0].photos).toEqual(
      expect.arrayContaining(
        confirmed.draft.photos.map(({ id }) => expect.objectContaining({ id })),
      ),
    );
  }
  if (
    confirmed.draft?.values.observations === 'Deuxième' &&
    documents.length === 0
  ) {
    expect(survivors[0].values).toEqual(confirmed.draft.values);
  }
  if (confirmed.document) {
    expect(documents).toMatchObject([
      {
        provisionalNumber: confirmed.document.provisionalNumber,
        photosComplete: true,
      },
    ]);
  }
  expect(await app.read('outboxCounts')).toEqual({
    unsentCount: 0,
    failedCount: 0,
  });
  expect((await app.read('search', 'harbour')).properties).toHaveLength(1);
}

/** Runs the journey with a fault from step 1, then from step 2, until it ends before the fault. */
async function runWithFaultAtEachStep(installFault, checkOutcome) {
  for (let faultStep = 1; ; faultStep++) {
    const scenario = await startScenario();
    const confirmed = {};
    let stepCount = 0;
    installFault(scenario.app.phone, () => ++stepCount >= faultStep);

    const error = await runOfficerJourney(scenario, confirmed).catch(
      journeyError => journeyError,
    );
    const wasFaultReached = stepCount >= faultStep;
    installFault(scenario.app.phone, () => false);
    await checkOutcome(scenario, confirmed, error);
    await scenario.app.kill();
    if (!wasFaultReached) {
      return faultStep;
    }
  }
}

test('a kill at any step of editing, capture, issue or upload loses and doubles nothing', async () => {
  const stepCount = await runWithFaultAtEachStep(
    (phone, isFaultDue) => {
      phone.onOperation = () => isFaultDue() && phone.killProcess();
    },
    async (scenario, confirmed) => {
      await scenario.app.restart();
      await expectRecovery(scenario, confirmed);
    },
  );

  expect(stepCount).toBeGreaterThan(50);
}, 180000);

test('a disk that fills at any write gives a message, and earlier data and the cursor survive', async () => {
  const stepCount = await runWithFaultAtEachStep(
    (phone, isFaultDue) => {
      phone.isDiskFull = isFaultDue;
    },
    async (scenario, confirmed, error) => {
      const { api, app } = scenario;
      if (error) {
        expect(toProblem(error).code).toBe('disk_full');
      }
      await app.restart();
      await expectRecovery(scenario, confirmed);
      expect(
        api.requests.filter(
          ({ route, query }) => route === 'GET /changes' && !query.cursor,
        ),
      ).toHaveLength(1);
    },
  );

  expect(stepCount).toBeGreaterThan(10);
}, 180000);

test('a download that meets a full disk reports it', async () => {
  const { api, app } = await startScenario();
  api.addProperty();
  app.phone.isDiskFull = () => true;

  await app.syncNow();

  expect(app.state.download.problem.code).toBe('disk_full');
});

test('the app opens and reads its data on a full disk', async () => {
  const { app, property } = await startScenario();
  await app.actions.saveDraft(createIssue(property).draft);
  app.phone.isDiskFull = () => true;

  await app.restart();

  expect(app.state.drafts).toHaveLength(1);
  expect(await app.read('caseHistory', property.id)).toMatchObject({
    documents: [],
  });
});

test('a read error at any step of start-up resets nothing', async () => {
  const { app, property } = await startScenario();
  app.phone.setOnline(false);
  await app.actions.saveDraft(createIssue(property).draft);
  await app.actions.issueDocument(createIssue(property));
  const statuses = new Set();

  for (let faultStep = 1; faultStep < 20; faultStep++) {
    await app.kill();
    let stepCount = 0;
    app.phone.onOperation = () => {
      if (++stepCount === faultStep) {
        throw new Error('I/O error');
      }
    };
    await app.start();
    statuses.add(app.session.status);
    app.phone.onOperation = () => {};
    await app.runtime.session.restore();

    expect(app.state.drafts).toHaveLength(1);
    expect((await app.read('outboxCounts')).unsentCount).toBe(1);
  }
  expect(statuses).toEqual(new Set(['failed', 'signedIn']));
});

test('a draft from a newer app version is reported and kept', async () => {
  const { app } = await startScenario();
  const path = `${app.workspace.directory}/drafts/later.1.json`;
  await app.workspace.services.files.writeText(
    path,
    JSON.stringify({ formatVersion: 99 }),
  );

  await app.restart();

  expect(app.session).toMatchObject({
    status: 'failed',
    problem: { code: 'app_outdated' },
  });
  expect(app.phone.files.has(path)).toBe(true);
});
