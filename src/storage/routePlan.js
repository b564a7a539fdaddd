import { getProperty } from './properties';
import { readSyncState, writeSyncState } from './syncState';

const KEY = 'routePlan';

/**
 * @typedef {object} RoutePlan
 * @property {number} plannedAt Epoch milliseconds.
 * @property {{id: string, leg?: import('../api/schema.gen').components['schemas']['Route'], isUnreachable?: boolean, isDone?: boolean}[]} stops
 *   In visiting order. `id` is a property's.
 */

/** @param {RoutePlan | null} plan */
export function writeRoutePlan(executor, plan) {
  return writeSyncState(executor, KEY, plan);
}

/** Resolves to the plan with each stop's current `property`, or to null. */
export async function readRoutePlan(executor) {
  const plan = await readSyncState(executor, KEY);
  if (!plan) {
    return null;
  }
  const stops = await Promise.all(
    plan.stops.map(async stop => ({
      ...stop,
      property: await getProperty(executor, stop.id),
    })),
  );
  // A server restore can remove a property from the phone.
  return { ...plan, stops: stops.filter(stop => stop.property) };
}

export function setStopDone(database, stopId, isDone) {
  return database.transaction(async transaction => {
    const plan = await readSyncState(transaction, KEY);
    await writeRoutePlan(transaction, {
      ...plan,
      stops: plan.stops.map(stop =>
        stop.id === stopId ? { ...stop, isDone } : stop,
      ),
    });
  });
}
