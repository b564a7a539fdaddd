import { getLocalDate } from '../../src/domain/deadline';
import { createFieldProblem, Problem } from './problem';

const RESERVED_NUMBER_COUNT = 1000;

/** The fake's database: every entity, in the order of its last change. */
export class Store {
  epoch = 1;
  data = {
    version: 0,
    rowsById: new Map(),
    inputsById: new Map(),
    counters: {},
    reservedRanges: {},
    auditEntries: [],
  };

  constructor(clock) {
    this.clock = clock;
  }

  getTime() {
    return new Date(this.clock.now()).toISOString();
  }

  getSettings() {
    return this.list('settings').at(-1);
  }

  getToday() {
    return getLocalDate(this.clock.now(), this.getSettings().timeZone);
  }

  /** `ownerId` limits the feed to one officer. */
  put(entity, value, { id = value.id, ownerId } = {}) {
    const previousRow = this.data.rowsById.get(id);
    this.data.rowsById.delete(id);
    this.data.rowsById.set(id, {
      entity,
      value,
      version: ++this.data.version,
      ownerId: ownerId ?? previousRow?.ownerId,
    });
    return value;
  }

  find(entity, id) {
    const row = this.data.rowsById.get(id);
    return row?.entity === entity ? row.value : undefined;
  }

  /** A missing entity is 404, or 422 when the `field` of a body names it. */
  get(entity, id, field) {
    const value = this.find(entity, id);
    if (!value) {
      throw field ? createFieldProblem(field) : new Problem(404, 'not_found');
    }
    return value;
  }

  list(entity) {
    return [...this.data.rowsById.values()]
      .filter(row => row.entity === entity)
      .map(row => row.value);
  }

  /** Runs `create` once for each `input.id`, and audits it. A replay returns the current value. */
  createOnce(entity, officer, input, create) {
    const fingerprint = JSON.stringify([entity, officer.id, input]);
    const storedFingerprint = this.data.inputsById.get(input.id);
    if (storedFingerprint === undefined) {
      create();
      this.data.inputsById.set(input.id, fingerprint);
      this.data.auditEntries.push({
        entityId: input.id,
        officerId: officer.id,
        context: input.context,
      });
    } else if (storedFingerprint !== fingerprint) {
      throw new Problem(409, 'id_conflict');
    }
    return this.get(entity, input.id);
  }

  takeNumber(prefix, reclaimNumber) {
    const { counters, reservedRanges } = this.data;
    if (
      reclaimNumber &&
      !this.list('document').some(document => document.number === reclaimNumber)
    ) {
      const [first, last] = reservedRanges[reclaimNumber.slice(0, 8)] ?? [];
      const sequenceNumber = Number(reclaimNumber.slice(9));
      if (sequenceNumber >= first && sequenceNumber <= last) {
        return reclaimNumber;
      }
    }
    const series = `${prefix}-${this.getToday().slice(0, 4)}`;
    counters[series] = (counters[series] ?? 0) + 1;
    return `${series}-${String(counters[series]).padStart(5, '0')}`;
  }

  listChanges(officer, cursor, limit) {
    const [epoch, version] = cursor
      ? cursor.split('.').map(Number)
      : [this.epoch, 0];
    if (epoch !== this.epoch) {
      throw new Problem(410, 'cursor_expired');
    }
    const rows = [...this.data.rowsById.values()].filter(
      row =>
        row.version > version && (row.ownerId ?? officer.id) === officer.id,
    );
    const hasMore = rows.length > limit;
    return {
      items: rows.slice(0, limit).map(row => ({ [row.entity]: row.value })),
      nextCursor: `${this.epoch}.${hasMore ? rows[limit - 1].version : this.data.version}`,
      hasMore,
      totalCount: cursor ? undefined : rows.length,
    };
  }

  createBackup() {
    return structuredClone(this.data);
  }

  /** Restores `backup`, then does what `aplomb mark-restored` does. */
  restore(backup, prefixes) {
    this.data = structuredClone(backup);
    this.epoch += 1;
    const { counters, reservedRanges } = this.data;
    for (const prefix of prefixes) {
      const series = `${prefix}-${this.getToday().slice(0, 4)}`;
      const lastNumber = counters[series] ?? 0;
      counters[series] = lastNumber + RESERVED_NUMBER_COUNT;
      reservedRanges[series] = [lastNumber + 1, counters[series]];
    }
  }
}
