import { createApiClient } from '../api/client';
import { deleteSession } from '../api/sessions';
import { toProblem } from '../domain/appError';
import { storedSession } from '../storage/storedSession';
import { createSerialQueue } from '../sync/concurrency';
import { acceptRedirect, beginSignIn, completeSignIn } from '../sync/signIn';
import { openOfficerStore } from './officerStore';

/**
 * Moves between signed out and signed in, one transition at a time. No method rejects: each
 * outcome goes to `onChange({status, problem})`.
 */
export function createSessionManager({
  services,
  getRecentPosition,
  onChange,
}) {
  const enqueue = createSerialQueue();
  let officerStore = null;

  function runTransition(transition, failureStatus) {
    return enqueue(() =>
      transition().catch(error =>
        onChange({ status: failureStatus, problem: toProblem(error) }),
      ),
    );
  }

  /** Screens unmount before the database closes under them. */
  async function closeOfficerStore(nextSession) {
    const closingStore = officerStore;
    officerStore = null;
    onChange(nextSession);
    await closingStore?.close();
  }

  /** Drafts, the outbox and the database key stay on the phone for the officer's return. */
  async function endSession(problem) {
    await closeOfficerStore({ status: 'signedOut', problem });
    await storedSession.remove(services.keychain);
  }

  function expireSession({ token }, problem) {
    runTransition(async () => {
      const session = await storedSession.read(services.keychain);
      if (session?.token === token) {
        await endSession(problem);
      }
    }, 'signedOut');
  }

  async function openSession(session, isNewSession) {
    try {
      officerStore = await openOfficerStore({
        services,
        session,
        isNewSession,
        getRecentPosition,
        onUnauthorized: error => expireSession(session, toProblem(error)),
      });
      onChange({ status: 'signedIn' });
    } catch (error) {
      onChange({ status: 'failed', problem: toProblem(error) });
    }
  }

  async function restoreSession() {
    await closeOfficerStore({ status: 'loading' });
    const session = await storedSession.read(services.keychain);
    await (session
      ? openSession(session, false)
      : onChange({ status: 'signedOut' }));
  }

  async function handleLink(url) {
    const redirect = !officerStore && (await acceptRedirect(services, url));
    if (redirect) {
      onChange({ status: 'signingIn' });
      await openSession(await completeSignIn(services, redirect), true);
    }
  }

  async function signIn() {
    if (!officerStore) {
      onChange({ status: 'signedOut' });
      await beginSignIn(services);
    }
  }

  async function signOut() {
    const session = await storedSession.read(services.keychain);
    await endSession();
    if (session) {
      // Offline, the token is gone from the phone and expires on the server.
      deleteSession(createApiClient({ services, token: session.token })).catch(
        () => {},
      );
    }
  }

  return {
    getOfficerStore: () => officerStore,
    restore: () => runTransition(restoreSession, 'failed'),
    handleLink: url => runTransition(() => handleLink(url), 'signedOut'),
    signIn: () => runTransition(signIn, 'signedOut'),
    signOut: () => runTransition(signOut, 'failed'),
    close: () =>
      runTransition(() => closeOfficerStore({ status: 'loading' }), 'failed'),
    waitUntilIdle: () => enqueue(() => {}),
  };
}
