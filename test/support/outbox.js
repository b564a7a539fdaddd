import { createOutboxEntries } from '../../src/domain/outboxEntries';

/** Resolves to the state of each outbox item as the screen shows it, by item ID. */
export async function readOutboxStates(app) {
  const { unsent, settled } = createOutboxEntries(
    await app.read('outboxItems'),
    app.state.outbox,
  );
  return Object.fromEntries(
    [...unsent, ...settled]
      .flatMap(entry => entry.items)
      .map(item => [item.id, item.state]),
  );
}
