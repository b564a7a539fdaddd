import { setTimeout as sleep } from 'node:timers/promises';
import { createId } from '../../src/domain/id';
import { capturePhoto, createIssue } from '../fixtures/records';

const JOB_TIMEOUT_MS = 10 * 60 * 1000;

export const PROPERTY_ADDRESS = '18 Acacia Avenue';

export function createProperty(supervisor, assignedOfficerIds = []) {
  const id = createId();
  return supervisor.post('/properties', {
    id,
    parcelRef: id,
    address: PROPERTY_ADDRESS,
    lat: 43.3,
    lon: 5.37,
    assignedOfficerIds,
  });
}

/** Issues a document with one photo on the phone `app`, syncs, and resolves to the phone's copy. */
export async function issueWithPhoto(app, property, type = 'warning') {
  const photos = [await capturePhoto(app.workspace)];
  const { id } = await app.actions.issueDocument(
    createIssue(property, { type, photos }),
  );
  await app.syncNow();
  return app.read('document', id);
}

export async function downloadBytes(url, client) {
  const response = await fetch(url, {
    headers: client && { Authorization: `Bearer ${client.token}` },
  });
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer());
}

/** Only reads PostgreSQL, because a request for a PDF or a thumbnail would do the job's work. */
export async function waitForJobs(deployment) {
  const deadline = Date.now() + JOB_TIMEOUT_MS;
  while ((await deployment.countPendingTasks()) > 0 && Date.now() < deadline) {
    await sleep(500);
  }
  expect(await deployment.countPendingTasks()).toBe(0);
}
