import { selectJson } from './select';

export async function readSyncState(executor, key) {
  const [value] = await selectJson(
    executor,
    'SELECT json FROM sync_state WHERE key = ?',
    [key],
  );
  return value ?? null;
}

export async function writeSyncState(executor, key, value) {
  await executor.execute(
    'INSERT OR REPLACE INTO sync_state (key, json) VALUES (?, ?)',
    [key, JSON.stringify(value)],
  );
}
