// An entry is one row of the outbox screen: an item, or the photos of one owner.

// An entry shows the first of these that one of its items has.
const STATES = [
  'failed',
  'sending',
  'blocked',
  'waiting',
  'synced',
  'abandoned',
];

function getItemState(item, blockedIds, uploads) {
  if (item.status !== 'pending') {
    return item.status;
  }
  if (blockedIds.has(item.id)) {
    return 'blocked';
  }
  return uploads[item.id]?.isSending ? 'sending' : 'waiting';
}

/** An item is blocked when it waits, at any depth, for a failed one. Dependencies come first in `items`. */
function findBlockedIds(items) {
  const blockedIds = new Set();
  const failedIds = new Set(
    items.filter(item => item.status === 'failed').map(item => item.id),
  );
  for (const { id, status, dependencyIds } of items) {
    if (
      status === 'pending' &&
      dependencyIds.some(other => failedIds.has(other) || blockedIds.has(other))
    ) {
      blockedIds.add(id);
    }
  }
  return blockedIds;
}

function getEntryId({ id, entity, record }) {
  return entity === 'photo'
    ? `photos/${record.ownerId ?? record.propertyId}`
    : id;
}

function createEntry(id, items, uploads) {
  const state = STATES.find(candidate =>
    items.some(item => item.state === candidate),
  );
  const item = items.find(candidate => candidate.state === state);
  return {
    id,
    state,
    item,
    items,
    problem: item.problem ?? uploads[item.id]?.problem,
    retryAt: uploads[item.id]?.retryAt,
    syncedCount: items.filter(candidate => candidate.state === 'synced').length,
  };
}

/**
 * Returns `{unsent, settled}`: failures first and then the order of sending; the latest settled first.
 * An entry's `item` is the one that gives it its `state`.
 */
export function createOutboxEntries(items, uploads) {
  const blockedIds = findBlockedIds(items);
  const itemsByEntryId = new Map();
  for (const item of items) {
    const entryId = getEntryId(item);
    const state = getItemState(item, blockedIds, uploads);
    itemsByEntryId.set(entryId, [
      ...(itemsByEntryId.get(entryId) ?? []),
      { ...item, state },
    ]);
  }
  const entries = [...itemsByEntryId].map(([id, entryItems]) =>
    createEntry(id, entryItems, uploads),
  );
  const filterByState = (...states) =>
    entries.filter(entry => states.includes(entry.state));
  return {
    unsent: [
      ...filterByState('failed'),
      ...filterByState('sending', 'blocked', 'waiting'),
    ],
    settled: filterByState('synced', 'abandoned').sort(
      (first, second) => second.item.settledAt - first.item.settledAt,
    ),
  };
}
