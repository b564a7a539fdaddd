import { expect, getDateFromToday, test } from '../harness';

test.use({ seed: 'logins' });

async function openPropertyForm(app, server) {
  const property = await server.createProperty();
  await app.signIn('supervisor');
  await app.openProperty(property.address);
  await app.press('Edit property');
  return property;
}

test('a duplicate parcel reference is reported beside its field', async ({
  app,
  server,
}) => {
  await server.createProperty({ address: '2 Other Street', parcelRef: 'ZZ-1' });
  await openPropertyForm(app, server);

  await app.fill('Parcel reference', 'ZZ-1');
  await app.fill('Developer', 'Horizon Homes');
  await app.press('Save');

  await expect(
    app.getText('Another property has this parcel reference'),
  ).toBeInViewport();
  await expect(app.getInput('Developer')).toHaveValue('Horizon Homes');
});

test('dragging the pin changes the saved coordinates', async ({
  app,
  page,
  server,
}) => {
  const property = await openPropertyForm(app, server);

  await page
    .getByRole('img', { name: 'Map pin' })
    .dragTo(page.getByTestId('map'), { targetPosition: { x: 40, y: 40 } });
  await app.press('Save');
  await expect(app.getText('Property saved')).toBeVisible();

  const actual = await server.findProperty(property.parcelRef);
  expect(actual.lat).toBeGreaterThan(property.lat);
  expect(actual.lon).toBeLessThan(property.lon);
});

test('a save that fails offline keeps the input for a later save', async ({
  app,
  server,
}) => {
  const property = await openPropertyForm(app, server);
  await app.fill('Zone', 'UC');

  await app.setDevice({ isAirplaneMode: true });
  await app.press('Save');
  await app.pressInSheet('Close');
  await app.setDevice({ isAirplaneMode: false });
  await app.press('Save');

  await expect(app.getText('Property saved')).toBeVisible();
  expect((await server.findProperty(property.parcelRef)).zone).toBe('UC');
});

test('two supervisors who edit different fields both keep their edit', async ({
  app,
  server,
}) => {
  const { id, address, parcelRef, revision } = await openPropertyForm(
    app,
    server,
  );
  await app.fill('Zone', 'UC');
  await server.request('supervisor', 'PUT', `/properties/${id}`, {
    address,
    parcelRef,
    revision,
    developerName: 'Horizon Homes',
  });

  await app.press('Save');
  await expect(app.getSheet()).toContainText(
    'Someone else has just changed this',
  );
  await app.pressInSheet('Close');
  await expect(app.getInput('Developer')).toHaveValue('Horizon Homes');
  await app.press('Save');

  await expect(app.getText('Property saved')).toBeVisible();
  expect(await server.findProperty(parcelRef)).toMatchObject({
    zone: 'UC',
    developerName: 'Horizon Homes',
  });
});

test('leaving an edited form asks first', async ({ app, server }) => {
  await openPropertyForm(app, server);
  await app.fill('Zone', 'UC');

  await app.goBack();
  await app.pressInSheet('Keep editing');

  await expect(app.getInput('Zone')).toHaveValue('UC');
});

test('a permit that a supervisor adds changes the verdict', async ({
  app,
  server,
}) => {
  const property = await server.createProperty();
  await app.signIn('supervisor');
  await app.openProperty(property.address);
  await app.press('Verify permit');

  await app.press('Add a permit');
  await app.fill('Permit number', 'PC-1');
  await app.pickDate('Issued on', getDateFromToday(-10));
  await app.pickDate('Expires on', getDateFromToday(0));
  await app.press('Save');

  await expect(app.getText('This permit ends tonight')).toBeVisible();
});

test('a permit that a supervisor suspends changes the verdict', async ({
  app,
  server,
}) => {
  const property = await server.createProperty();
  await server.createPermit(property, { permitNo: 'PC-1' });
  await app.signIn('supervisor');
  await app.openProperty(property.address);
  await app.press('Verify permit');

  await app.press('Edit permit PC-1');
  await app.pressOption('Suspended');
  await app.press('Save');

  await expect(
    app.getText('No work is allowed while this permit is suspended'),
  ).toBeVisible();
});
