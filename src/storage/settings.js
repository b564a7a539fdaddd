import { selectJson } from './select';

export async function saveSettings(executor, settings) {
  await executor.execute(
    'INSERT OR REPLACE INTO settings (revision, json) VALUES (?, ?)',
    [settings.revision, JSON.stringify(settings)],
  );
}

export async function getLatestSettings(executor) {
  const [settings] = await selectJson(
    executor,
    'SELECT json FROM settings ORDER BY is_stale, revision DESC LIMIT 1',
  );
  return settings ?? null;
}

export async function getSettingsRevision(executor, revision) {
  const [settings] = await selectJson(
    executor,
    'SELECT json FROM settings WHERE revision = ?',
    [revision],
  );
  return settings ?? null;
}

export async function markSettingsStale(executor) {
  await executor.execute('UPDATE settings SET is_stale = 1');
}
