import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createFakeApi } from '../../test/fakeApi/createFakeApi';
import { createIssue } from '../../test/fixtures/records';
import { renderSignedIn } from '../../test/support/renderSignedIn';
import { startApp } from '../../test/support/startApp';
import { useSyncStatus } from './useSyncStatus';

function SyncSummary() {
  const { state, unsentCount } = useSyncStatus();
  return <Text>{`${state} ${unsentCount}`}</Text>;
}

test.each([
  ['an accepted document', () => {}, 'synced 0'],
  ['airplane mode', ({ app }) => app.phone.setOnline(false), 'offline 1'],
  ['an unreachable server', ({ api }) => api.setOffline(true), 'waiting 1'],
  [
    'a refusal',
    ({ api }) =>
      api.refuse(
        ({ route }) => route === 'POST /summonses',
        403,
        'role_forbidden',
      ),
    'failed 1',
  ],
])('the status after an issue with %s', async (_name, arrange, expected) => {
  const api = createFakeApi();
  const property = api.addProperty();
  const app = await startApp(api, 'control');
  await renderSignedIn(app, <SyncSummary />);

  await act(async () => {
    arrange({ api, app });
    await app.actions.issueDocument(createIssue(property));
    await app.waitForSync();
  });

  expect(
    await screen.findByText(expected, {}, { timeout: 10000 }),
  ).toBeOnTheScreen();
});
