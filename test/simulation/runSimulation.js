import { setTimeout as sleep } from 'node:timers/promises';
import { createId } from '../../src/domain/id';
import { signInClient } from '../support/apiClients';
import { passThrough } from '../support/networkFaults';
import { createRandom } from '../support/random';
import { TestApp } from '../support/testApp';
import { createUnreliableNetwork, PHONE_FAULTS } from './faults';
import { createLedger } from './ledger';
import { OFFICER_ACTIONS } from './officerActions';

// The sworn officer has two phones.
const PHONE_ROLES = ['control', 'sworn', 'sworn', 'compliance'];
const ROUND_ACTION_COUNT = 25;
const ROUNDS_PER_SERVER_RESTART = 4;
const INITIAL_PROPERTY_COUNT = 12;

const WEIGHTED_ACTIONS = [...OFFICER_ACTIONS, ...PHONE_FAULTS].flatMap(
  ([action, weight]) => Array(weight).fill(action),
);

// The failures that the injected faults can cause in an action. Any other is a defect.
const EXPECTED_FAILURE =
  /killed|disk is full|is closed|network_unreachable|unauthenticated/;

/** Brings the app back to a signed-in state if it can, as its officer would. */
async function recoverApp({ app, role }) {
  if (app.phone.isProcessKilled()) {
    await app.restart();
  }
  await app.runtime.session.waitUntilIdle();
  if (app.session.status === 'failed') {
    await app.runtime.session.restore();
  }
  if (app.session.status === 'signedOut') {
    app.phone.setOnline(true);
    // The sign-in page does not load while the server is down.
    await app.signIn(role).catch(() => {});
  }
  return app.session.status === 'signedIn';
}

async function runActions(context, actionCount) {
  const { app, random, ledger } = context;
  for (let index = 0; index < actionCount; index++) {
    // While the server is down, a signed-out officer waits for it.
    for (let tryCount = 0; !(await recoverApp(context)); tryCount++) {
      if (context.isServerStopped() && tryCount > 2) {
        return;
      }
      await sleep(20);
    }
    const action = random.pick(WEIGHTED_ACTIONS);
    const { workspace } = app;
    ledger.count('actions');
    ledger.count(action.name);
    try {
      await action(context);
    } catch (error) {
      const hasSessionEnded =
        app.runtime.session.getOfficerStore()?.workspace !== workspace;
      if (
        !hasSessionEnded &&
        !EXPECTED_FAILURE.test(`${error.code} ${error.detail} ${error.message}`)
      ) {
        throw error;
      }
      ledger.count('interruptedActions');
    }
    // Lets sync run between actions.
    await sleep(random.getInteger(3));
  }
}

function createProperty(supervisor, random, officerIds) {
  const id = createId();
  return supervisor.post('/properties', {
    id,
    parcelRef: id,
    address: `${1 + random.getInteger(300)} Acacia Avenue`,
    lat: 43.3 + random.next() / 10,
    lon: 5.37,
    assignedOfficerIds: [random.pick(officerIds)],
  });
}

/** The supervisor adds a property, and merges a reported site or adds a permit. */
async function editRegister(supervisor, random, officerIds) {
  const { id: propertyId } = await createProperty(
    supervisor,
    random,
    officerIds,
  );
  const { items } = await supervisor.get('/properties', {
    registration: 'reported',
  });
  const site = items.find(property => property.registration === 'reported');
  await (site
    ? supervisor.post(`/properties/${site.id}/merge`, {
        mergedIntoId: propertyId,
      })
    : supervisor.post('/permits', {
        id: createId(),
        propertyId,
        permitNo: createId(),
        status: 'pending',
      }));
}

/** Ends every fault and syncs until the outbox has nothing left to send. */
async function drainOutbox(context) {
  const { app } = context;
  Object.assign(app.phone, {
    interceptRequest: passThrough,
    onOperation: () => {},
    isDiskFull: () => false,
  });
  app.phone.setOnline(true);
  do {
    await recoverApp(context);
    await app.syncNow();
  } while (app.session.status !== 'signedIn');
}

/**
 * Runs the real data layer on four phones at once, through `actionCount` random actions and faults.
 * `seed` fixes the choices; how the phones' work interleaves still varies.
 */
export async function runSimulation(backend, { seed, actionCount }) {
  const ledger = createLedger();
  const random = createRandom(seed);
  const supervisor = await signInClient(backend, 'supervisor');
  let isServerStopped = false;
  const contexts = PHONE_ROLES.map((role, index) => ({
    role,
    ledger,
    app: new TestApp(backend),
    random: createRandom(`${seed}/phone${index}`),
    isServerStopped: () => isServerStopped,
  }));
  const forEachPhone = task => Promise.all(contexts.map(task));

  await forEachPhone(({ app, role }) =>
    app.start().then(() => app.signIn(role)),
  );
  const officerIds = contexts.map(({ app }) => app.workspace.officerId);
  for (let index = 0; index < INITIAL_PROPERTY_COUNT; index++) {
    await createProperty(supervisor, random, officerIds);
  }
  await forEachPhone(async ({ app }, index) => {
    await app.syncNow();
    app.phone.interceptRequest = createUnreliableNetwork(
      createRandom(`${seed}/network${index}`),
      ledger,
    );
  });

  for (let round = 1; (ledger.counts.actions ?? 0) < actionCount; round++) {
    const phoneWork = forEachPhone(context =>
      runActions(context, ROUND_ACTION_COUNT),
    );
    if (round % ROUNDS_PER_SERVER_RESTART === 0) {
      await sleep(random.getInteger(100));
      isServerStopped = true;
      ledger.count('serverRestarts');
      await backend.restart(() => Promise.race([phoneWork, sleep(500)]));
      isServerStopped = false;
    }
    await Promise.all([
      phoneWork,
      editRegister(supervisor, random, officerIds),
    ]);
  }

  await forEachPhone(drainOutbox);
  await forEachPhone(({ app }) => app.syncNow());
  return { ledger, supervisor, phones: contexts };
}
