import { deleteSession } from '../../src/api/sessions';
import { createApiClient } from '../../src/api/client';
import { storedSession } from '../../src/storage/storedSession';
import {
  answerWithHtml,
  loseReply,
  loseRequest,
  passThrough,
} from '../support/networkFaults';

const DAY_MS = 86400000;

async function answerInternalError(request, send) {
  await send(request);
  return Response.json(
    { status: 500, code: 'internal_error', title: 'Internal Server Error' },
    { status: 500 },
  );
}

const REQUEST_FAULTS = Object.entries({
  lostRequests: loseRequest,
  lostReplies: loseReply,
  status500Replies: answerInternalError,
  status502Replies: answerWithHtml(502),
  captivePortalReplies: answerWithHtml(200),
});
const REQUEST_FAULT_PROBABILITY = 0.2;

/** Returns an `interceptRequest` under which one request in five meets a fault. */
export function createUnreliableNetwork(random, ledger) {
  return (request, send) => {
    ledger.count('requests');
    if (!random.isBelow(REQUEST_FAULT_PROBABILITY)) {
      return passThrough(request, send);
    }
    const [name, fault] = random.pick(REQUEST_FAULTS);
    ledger.count(name);
    return fault(request, send);
  };
}

// What happens to a phone. Each takes `{app, random}`, as an officer's action does.

function toggleAirplaneMode({ app, random }) {
  app.phone.setOnline(random.isBelow(0.6));
}

function returnToForeground({ app }) {
  app.phone.setActive(false);
  app.phone.setActive(true);
}

function jumpClock({ app, random }) {
  app.phone.clockOffsetMs = random.pick([
    0,
    0,
    600000,
    -3 * DAY_MS,
    2 * DAY_MS,
    45 * DAY_MS,
  ]);
}

function restartApp({ app }) {
  return app.restart();
}

/** The kill lands inside whatever the app is doing by then. */
function scheduleKill({ app: { phone }, random }) {
  let remainingCount = random.getInteger(60);
  phone.onOperation = () => {
    if (remainingCount-- === 0) {
      phone.killProcess();
    }
  };
}

function fillDiskBriefly({ app: { phone }, random }) {
  let remainingCount = 1 + random.getInteger(5);
  phone.isDiskFull = () => remainingCount-- > 0;
}

/** Ends the session behind the app's back, so that its next request gets 401. */
async function expireSession({ app }) {
  const { services } = app.workspace;
  const { token } = await storedSession.read(services.keychain);
  await deleteSession(
    createApiClient({
      services: { ...services, network: app.backend.network },
      token,
    }),
  );
}

function signOut({ app }) {
  return app.signOut();
}

/** Each with its relative frequency. */
export const PHONE_FAULTS = [
  [toggleAirplaneMode, 12],
  [returnToForeground, 6],
  [jumpClock, 4],
  [restartApp, 3],
  [scheduleKill, 5],
  [fillDiskBriefly, 2],
  [expireSession, 1],
  [signOut, 1],
];
