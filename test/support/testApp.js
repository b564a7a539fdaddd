import { localQueries } from '../../src/store/localQueries';
import { createRuntime } from '../../src/store/runtime';
import { createFakePhone } from '../fakes/phone';

/** The real data layer on a fake phone, driven as an officer and the system would drive it. */
export class TestApp {
  runtime = null;

  /** @param {{serverUrl: string, network: object, authorize: Function}} backend */
  constructor(backend) {
    this.backend = backend;
    this.phone = createFakePhone(backend);
  }

  get session() {
    return this.runtime.store.getState().session;
  }

  get workspace() {
    return this.runtime.session.getOfficerStore().workspace;
  }

  get actions() {
    return this.workspace.actions;
  }

  get state() {
    return this.runtime.session.getOfficerStore().store.getState();
  }

  async start() {
    this.runtime = createRuntime(this.phone.startProcess());
    await this.runtime.start();
  }

  /** Ends the process with no chance to finish anything. `stop` then only clears its timers. */
  async kill() {
    this.phone.killProcess();
    await this.runtime.stop();
  }

  async restart() {
    await this.kill();
    await this.start();
  }

  async signIn(role) {
    await this.runtime.session.signIn();
    this.phone.openLink(
      await this.backend.authorize(this.phone.browserUrl, role),
    );
    await this.runtime.session.waitUntilIdle();
  }

  signOut() {
    return this.runtime.session.signOut();
  }

  /** Resolves once sync has done all that it can do now. It does not end a backoff. */
  async waitForSync() {
    await this.runtime.session
      .getOfficerStore()
      ?.workspace.engine.waitUntilIdle();
    await this.runtime.session.waitUntilIdle();
  }

  async syncNow() {
    await this.workspace.engine.syncNow();
    await this.waitForSync();
  }

  /** Runs a query of `src/store/localQueries.js` once, as a screen would. */
  async read(endpointName, argument) {
    const { store } = this.runtime.session.getOfficerStore();
    const { util, endpoints } = localQueries;
    await store.dispatch(util.getRunningQueryThunk(endpointName, argument));
    const query = store.dispatch(
      endpoints[endpointName].initiate(argument, { forceRefetch: true }),
    );
    try {
      return await query.unwrap();
    } finally {
      query.unsubscribe();
    }
  }
}
