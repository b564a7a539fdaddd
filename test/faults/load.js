import { setTimeout as sleep } from 'node:timers/promises';
import { postPhoto } from '../../src/api/records';
import { createId } from '../../src/domain/id';
import { createIssue, createUniqueJpeg } from '../fixtures/records';

const RETRY_DELAY_MS = 250;
const STOPPAGE_INTERVAL = 4;
const PHOTO_INTERVAL = 5;

/** Clients that issue summonses and upload photos, and repeat each request until it is acknowledged. */
export class Load {
  /** The numbers that the server acknowledged, by document ID. */
  numbersById = new Map();
  photoIds = [];
  retryCount = 0;
  /** Answers that make a phone stop retrying or sign out. No fault may cause one. */
  refusals = [];
  /** The pause of each client between two documents. */
  pauseMs = 0;
  #documentCount = 0;
  #isRunning = false;
  #clientPromises = [];

  /** @param {{client: object, property: object}[]} assignments clients of sworn officers */
  constructor(assignments) {
    this.assignments = assignments;
  }

  start() {
    this.#isRunning = true;
    this.#clientPromises = this.assignments.map(async assignment => {
      while (this.#isRunning) {
        await this.#issueDocument(assignment);
        await sleep(this.pauseMs);
      }
    });
  }

  /** Resolves once every request that was started has been acknowledged or refused. */
  async stop() {
    this.#isRunning = false;
    await Promise.all(this.#clientPromises);
  }

  async waitForDocuments(count) {
    const expectedCount = this.numbersById.size + count;
    while (
      this.numbersById.size < expectedCount &&
      this.refusals.length === 0
    ) {
      await sleep(5);
    }
  }

  async #sendUntilAnswered(send) {
    for (;;) {
      try {
        return await send();
      } catch (error) {
        if (error.status < 500) {
          this.refusals.push(`${error.status} ${error.code}: ${error.message}`);
          return null;
        }
        this.retryCount += 1;
        await sleep(RETRY_DELAY_MS);
      }
    }
  }

  async #issueDocument({ client, property }) {
    const index = this.#documentCount++;
    const type = index % STOPPAGE_INTERVAL === 0 ? 'stoppage' : 'warning';
    const photos =
      index % PHOTO_INTERVAL === 0
        ? [{ id: createId(), ...createUniqueJpeg() }]
        : [];
    const { draft, content } = createIssue(property, { type });
    const body = {
      ...content,
      id: draft.id,
      propertyId: property.id,
      type,
      provisionalNumber: 'PROV-7K3M-9QX2',
      issuedAt: new Date().toISOString(),
      photos: photos.map(({ id, sha256 }) => ({ id, sha256 })),
    };
    const document = await this.#sendUntilAnswered(() =>
      client.post('/summonses', body),
    );
    if (document) {
      this.numbersById.set(document.id, document.number);
      await Promise.all(
        photos.map(photo => this.#uploadPhoto(client, document, photo)),
      );
    }
  }

  async #uploadPhoto(client, document, { id, sha256, bytes }) {
    const fields = {
      id,
      sha256,
      propertyId: document.propertyId,
      ownerType: 'summons',
      ownerId: document.id,
      source: 'camera',
      addedAt: document.issuedAt,
    };
    if (
      await this.#sendUntilAnswered(() =>
        postPhoto(client, fields, new Blob([bytes])),
      )
    ) {
      this.photoIds.push(id);
    }
  }
}
