import { selectJson, selectRows } from '../../src/storage/select';
import { readAllPages, readFeed, signInClient } from '../support/apiClients';
import { BACKEND_START_TIMEOUT_MS, BACKENDS } from '../support/backends';
import { runSimulation } from './runSimulation';

const SEED = process.env.SIMULATION_SEED ?? '1';
const ACTION_COUNT = Number(process.env.SIMULATION_ACTIONS ?? 500);
const TIMEOUT_MS = BACKEND_START_TIMEOUT_MS + ACTION_COUNT * 200;

const indexById = values => new Map(values.map(value => [value.id, value]));

describe.each(BACKENDS)(
  'after random actions and faults against %s',
  (_name, startBackend) => {
    let backend;
    let simulation;
    let serverDocuments;
    let outboxRows;

    beforeAll(async () => {
      backend = await startBackend();
      simulation = await runSimulation(backend, {
        seed: SEED,
        actionCount: ACTION_COUNT,
      });
      serverDocuments = await readAllPages(simulation.supervisor, '/documents');
      outboxRows = [];
      for (const { app } of simulation.phones) {
        outboxRows.push(
          ...(await selectRows(app.workspace.database, 'SELECT * FROM outbox')),
        );
      }
      if (process.env.SIMULATION_ACTIONS) {
        printCounts();
      }
    }, TIMEOUT_MS);

    afterAll(async () => {
      await Promise.all(simulation?.phones.map(({ app }) => app.kill()) ?? []);
      await backend.stop();
    });

    function printCounts() {
      const counts = {
        ...simulation.ledger.counts,
        serverDocuments: serverDocuments.length,
      };
      for (const { entity, status } of outboxRows) {
        counts[`${entity} ${status}`] =
          (counts[`${entity} ${status}`] ?? 0) + 1;
      }
      console.table(counts);
    }

    /** Whether the item is a control officer's Work Stoppage Order, or depends on one. */
    function isExpectedRefusal({
      entity,
      type,
      json,
      dependency_ids: dependencyIds,
    }) {
      if (
        entity === 'document' &&
        type === 'stoppage' &&
        JSON.parse(json).officer.role === 'control'
      ) {
        return true;
      }
      return outboxRows.some(
        row => dependencyIds.includes(row.id) && isExpectedRefusal(row),
      );
    }

    test('every item has synced, except the forbidden ones', () => {
      const actual = outboxRows.filter(
        row => row.status !== 'synced' && !isExpectedRefusal(row),
      );

      expect(actual).toEqual([]);
    });

    test('every confirmed action is in an outbox', () => {
      const rowsById = indexById(outboxRows);

      expect(simulation.ledger.confirmedRecords.length).toBeGreaterThan(
        ACTION_COUNT / 5,
      );
      expect(
        simulation.ledger.confirmedRecords.filter(
          ({ id }) => !rowsById.has(id),
        ),
      ).toEqual([]);
    });

    test('the server has each issued document once, and no other', () => {
      const expected = outboxRows
        .filter(row => row.entity === 'document' && !isExpectedRefusal(row))
        .map(row => row.id);

      expect(serverDocuments.map(document => document.id).sort()).toEqual(
        expected.sort(),
      );
      expect(
        expected.filter(id => !simulation.ledger.attemptedDocumentIds.has(id)),
      ).toEqual([]);
    });

    test('each document has the content and the numbers that its officer saw', () => {
      const documentsById = indexById(serverDocuments);

      for (const seen of simulation.ledger.confirmedRecords.filter(({ id }) =>
        documentsById.has(id),
      )) {
        const stored = documentsById.get(seen.id);
        const {
          propertyId,
          type,
          provisionalNumber,
          officerId,
          snapshot,
          number = stored.number,
        } = seen;
        expect(stored).toMatchObject({
          propertyId,
          type,
          provisionalNumber,
          officerId,
          snapshot,
          number,
          photosComplete: true,
        });
        expect([stored.dueOn, Date.parse(stored.issuedAt)]).toEqual([
          seen.dueOn,
          Date.parse(seen.issuedAt),
        ]);
      }
    });

    test('each sequence of numbers has no gap and no repeat', () => {
      const lastNumbers = {};

      for (const number of serverDocuments
        .map(document => document.number)
        .sort()) {
        const series = number.slice(0, 8);
        lastNumbers[series] = (lastNumbers[series] ?? 0) + 1;
        expect(Number(number.slice(9))).toBe(lastNumbers[series]);
      }
    });

    test(
      "each phone's cache equals the server",
      async () => {
        for (const { app, role } of simulation.phones) {
          const { database } = app.workspace;
          const client = await signInClient(backend, role);
          const feed = await readFeed(client);
          const cachedRecords = indexById(
            await selectJson(database, 'SELECT json FROM record'),
          );
          const expectedRecords = [
            'document',
            'caseEvent',
            'photo',
            'signatureRequest',
          ].flatMap(feed.list);
          for (const { id } of await app.read('assignedProperties')) {
            const { documents, events, photos } = await client.get(
              `/properties/${id}/history`,
            );
            expectedRecords.push(...documents, ...events, ...photos);
          }

          expect(
            indexById(await selectJson(database, 'SELECT json FROM property')),
          ).toEqual(indexById(feed.list('property')));
          for (const expected of expectedRecords) {
            expect(cachedRecords.get(expected.id)).toEqual(expected);
          }
        }
      },
      TIMEOUT_MS,
    );
  },
);
