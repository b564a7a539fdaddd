import { randomUUID } from 'node:crypto';
import { signInAsTestLogin } from '../../dev/signInAsTestLogin';
import { addDays, getLocalDate } from '../../src/domain/deadline';
import { issueOnServer } from './documentSteps';

const DAY_MS = 24 * 60 * 60 * 1000;
const TIME_ZONE = 'Europe/Paris';

async function sendRequest(url, { method, token, body }) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} answered ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : undefined;
}

/** Returns the demo town's date `dayCount` days from today, as `YYYY-MM-DD`. */
export function getDateFromToday(dayCount) {
  return addDays(getLocalDate(Date.now(), TIME_ZONE), dayCount);
}

/** Sets up and reads a test's dev server through its API. */
export class ServerDriver {
  #sessions = new Map();

  constructor({ url, databaseUrl }) {
    this.url = url;
    this.databaseUrl = databaseUrl;
  }

  /** Resolves to `{token, profile}` for the test login whose key is `login`. */
  getSession(login) {
    if (!this.#sessions.has(login)) {
      this.#sessions.set(login, signInAsTestLogin(this.url, login));
    }
    return this.#sessions.get(login);
  }

  /** Resolves to the reply's JSON, and rejects unless its status is 2xx. */
  async request(login, method, path, body) {
    const { token } = await this.getSession(login);
    return sendRequest(this.url + path, { method, token, body });
  }

  /** Calls a `/dev/` route, such as `POST /dev/clock` with `{advanceMs}`. */
  requestDevRoute(method, path, body) {
    return sendRequest(this.url + path, { method, body });
  }

  async findProperty(searchText) {
    const { items } = await this.request(
      'supervisor',
      'GET',
      `/properties?q=${encodeURIComponent(searchText)}`,
    );
    return items[0];
  }

  /** Creates a property beside the fake phone, assigned to the `assignedTo` logins. */
  async createProperty({ assignedTo = [], ...fields } = {}) {
    const id = randomUUID();
    const sessions = await Promise.all(
      assignedTo.map(login => this.getSession(login)),
    );
    return this.request('supervisor', 'POST', '/properties', {
      id,
      address: '1 Test Street',
      parcelRef: `T-${id.slice(0, 8).toUpperCase()}`,
      lat: 43.3004,
      lon: 5.3704,
      ownerName: 'Camille Roux',
      assignedOfficerIds: sessions.map(({ profile }) => profile.id),
      ...fields,
    });
  }

  /** Issues a Warning as `login`, `daysAgo` days in the past, unless `fields` say otherwise. */
  issueSummons(property, { login = 'sworn', daysAgo = 0, ...fields } = {}) {
    const issuedAt = new Date(Date.now() - daysAgo * DAY_MS).toISOString();
    return issueOnServer(this, login, property, { issuedAt, ...fields });
  }

  /** Creates a permit that is valid unless `fields` say otherwise. */
  createPermit(property, fields = {}) {
    const id = randomUUID();
    return this.request('supervisor', 'POST', '/permits', {
      id,
      propertyId: property.id,
      permitNo: `PC-${id.slice(0, 8).toUpperCase()}`,
      status: 'granted',
      issuedOn: getDateFromToday(-365),
      expiresOn: getDateFromToday(365),
      ...fields,
    });
  }
}
