import { fetchProfile } from '../api/sessions';
import { fetchSettings } from '../api/settings';
import { getLatestSettings, saveSettings } from '../storage/settings';
import { readSyncState, writeSyncState } from '../storage/syncState';

/** Holds the profile and the latest settings in memory, since every action needs both. */
export async function openAccount(
  { database, client, observer },
  { isNewSession },
) {
  let account;

  async function reload() {
    account = {
      profile: await readSyncState(database, 'profile'),
      settings: await getLatestSettings(database),
    };
    observer.accountChanged(account);
    observer.dataChanged(['Settings']);
  }

  async function cacheProfile(profile) {
    await writeSyncState(database, 'profile', profile);
    await reload();
  }

  async function cacheSettings(settings) {
    await saveSettings(database, settings);
    await reload();
  }

  await reload();
  // The role may have changed since the officer last used this phone.
  if (isNewSession || !account.profile) {
    await cacheProfile(await fetchProfile(client));
  }
  if (!account.settings) {
    await cacheSettings(await fetchSettings(client));
  }

  return { get: () => account, reload, cacheProfile, cacheSettings };
}
