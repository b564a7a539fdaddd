import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createId } from '../../src/domain/id';
import { signInClient } from '../support/apiClients';
import { BACKEND_START_TIMEOUT_MS, startGoBackend } from '../support/backends';
import { startApp } from '../support/startApp';

// Only the Go server has transactions, so the in-memory API has no part here.

let backend;

beforeAll(async () => {
  backend = await startGoBackend();
}, BACKEND_START_TIMEOUT_MS);

afterAll(() => backend.stop());

/** Edits a property's address in a transaction, and resolves to the function that commits it. */
async function beginAddressEdit(propertyId, address) {
  const psql = spawn('psql', [
    '--no-psqlrc',
    '--quiet',
    '--set=ON_ERROR_STOP=1',
    `--set=id=${propertyId}`,
    `--set=address=${address}`,
    backend.databaseUrl,
  ]);
  psql.stdin.write(`
    BEGIN;
    UPDATE properties SET address = :'address', revision = revision + 1 WHERE id = :'id';
    UPDATE changes SET transaction_id = pg_current_xact_id() WHERE entity_id = :'id';
    SELECT 'edited';
  `);
  await once(psql.stdout, 'data');
  return async function commit() {
    psql.stdin.end('COMMIT;');
    await once(psql, 'close');
  };
}

test('a change that commits after a later one was downloaded is in the next download', async () => {
  const supervisor = await signInClient(backend, 'supervisor');
  const createProperty = address =>
    supervisor.post('/properties', {
      id: createId(),
      parcelRef: address,
      address,
    });
  const { id } = await createProperty('1 Old Street');
  const app = await startApp(backend, 'control');
  const readAddresses = async () =>
    (await app.read('register')).map(property => property.address).sort();

  const commit = await beginAddressEdit(id, '1 Slow Street');
  await createProperty('2 Fast Street');
  await app.syncNow();
  const addressesBeforeCommit = await readAddresses();
  await commit();
  await app.syncNow();

  expect(addressesBeforeCommit).toEqual(['1 Old Street', '2 Fast Street']);
  expect(await readAddresses()).toEqual(['1 Slow Street', '2 Fast Street']);
});
