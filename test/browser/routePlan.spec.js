import { expect, test } from '../harness';

// From the phone's position, this is also their driving order.
const ADDRESSES = [
  '18 Acacia Avenue',
  '230 Station Boulevard',
  '9 Quarry Close',
];

const getStops = page => page.getByRole('button', { name: /^\d+ \d+ \D/ });

const getDoneCheckbox = (page, address) =>
  page.getByRole('checkbox', { name: `Done: ${address}` });

async function chooseStops(app, addresses) {
  for (const address of addresses) {
    await app.search(address);
    await app.pressOption(new RegExp(`^${address}`));
  }
}

async function planRound(app, addresses = ADDRESSES) {
  await app.press('Today’s round');
  await chooseStops(app, addresses);
  await app.pressRow(/^Plan \d+ stop/);
  await expect(app.getText(`0 of ${addresses.length} done`)).toBeVisible();
}

test.beforeEach(({ app }) => app.signIn('control'));

test('puts the chosen properties in driving order, each with its leg', async ({
  app,
  page,
}) => {
  await planRound(app, ADDRESSES.toReversed());

  await expect(getStops(page)).toHaveText(
    ADDRESSES.map(address => new RegExp(`${address}.*\\d\\smin`)),
  );
});

test('keeps the round and its ticks offline, after a restart', async ({
  app,
  page,
}) => {
  await planRound(app);
  await app.setDevice({ isAirplaneMode: true });
  await getDoneCheckbox(page, ADDRESSES[0]).click();
  await expect(app.getText('1 of 3 done')).toBeVisible();

  await app.start();
  await app.press('Today’s round');

  await expect(getDoneCheckbox(page, ADDRESSES[0])).toBeChecked();
  await expect(page.getByTestId('map-polyline')).toBeVisible();
  await app.press('Navigate to stop 2');
  await expect
    .poll(() => app.getSharedItems())
    .toMatchObject([{ label: ADDRESSES[1] }]);
});

test('takes no more than 25 stops', async ({ app, page, server }) => {
  await server.createProperty({ address: '1 Test Street' });
  await server.createProperty({ address: '2 Test Street' });
  await app.start();
  await app.press('Today’s round');
  await app.press('Choose all');

  await chooseStops(app, ['1 Test Street']);
  await app.search('2 Test Street');

  await expect(
    page.getByRole('checkbox', { name: /^2 Test Street/ }),
  ).toBeDisabled();
  await app.press('Plan 25 stops');
  await expect(getStops(page)).toHaveCount(25);
});

test('lists last a property that no road reaches', async ({
  app,
  page,
  server,
}) => {
  await server.createProperty({ address: '1 Remote Farm', lat: 44, lon: 4 });
  await app.start();

  await planRound(app, ['1 Remote Farm', ADDRESSES[0]]);

  await expect(getStops(page).last()).toHaveText(
    /1 Remote Farm.*No road on the map leads there/,
  );
});

test('starts at the first stop when the officer is outside the map', async ({
  app,
  page,
}) => {
  await app.setDevice({ lat: 44, lon: 4 });

  await planRound(app);

  await expect(getStops(page).first()).toContainText('The round starts here');
});

test('keeps the choice when planning fails', async ({ app, page }) => {
  await page.route('**/route-plans', route => route.abort(), { times: 1 });
  await app.press('Today’s round');
  await chooseStops(app, ADDRESSES);
  await app.press('Plan 3 stops');

  await app.pressInSheet('Retry');

  await expect(getStops(page)).toHaveCount(3);
});

test('plans again from the stops that are left', async ({ app, page }) => {
  await planRound(app);
  await getDoneCheckbox(page, ADDRESSES[0]).click();
  await expect(app.getText('1 of 3 done')).toBeVisible();

  await app.press('Change the stops');
  await app.press('Plan 2 stops');

  await expect(getStops(page)).toContainText(ADDRESSES.slice(1));
  await expect(app.getText('0 of 2 done')).toBeVisible();
});

test('clears the round after a confirmation', async ({ app }) => {
  await planRound(app);

  await app.press('Clear the round');
  await app.pressInSheet('Clear the round');

  await expect(app.getButton('Plan the round')).toBeDisabled();
});
