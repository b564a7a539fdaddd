import { TestApp } from './testApp';

const runningApps = [];

afterEach(() => Promise.all(runningApps.splice(0).map(app => app.kill())));

/** Starts the data layer on a new fake phone, until the end of the test. With a `role`, it signs in and syncs. */
export async function startApp(backend, role) {
  const app = new TestApp(backend);
  runningApps.push(app);
  await app.start();
  if (role) {
    await app.signIn(role);
    await app.waitForSync();
  }
  return app;
}
