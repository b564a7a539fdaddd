import { test } from '../harness';

async function openVerification(app, address) {
  await app.openProperty(address);
  await app.press(app.t('property:actions.verifyPermit'));
}

test('each verdict', async ({ app, capture, server }) => {
  const addressesByVerdict = {
    expired: '18 Acacia Avenue',
    valid: '4 Harbour Road',
    none: '52 Mill Street',
    pending: '7 Orchard Lane',
    suspended: '1 Test Street',
    revoked: '2 Test Street',
  };
  for (const status of ['suspended', 'revoked']) {
    const property = await server.createProperty({
      address: addressesByVerdict[status],
    });
    await server.createPermit(property, { status });
    await server.createPermit(property, {
      status: 'pending',
      issuedOn: undefined,
      expiresOn: undefined,
    });
  }
  await app.signIn('control');

  for (const [verdict, address] of Object.entries(addressesByVerdict)) {
    await openVerification(app, address);
    await capture(`permit/${verdict}`);
    await app.goBack();
    await app.goBack();
  }
});

test('Permit form', async ({ app, capture }) => {
  await app.signIn('supervisor');
  await openVerification(app, '18 Acacia Avenue');
  await capture('permit/supervisor');

  await app.pressRow(app.t('permit:edit', { permitNo: '' }));
  await capture('permit/form');
  await app.pickDate(app.t('permit:fields.expiresOn'), '2001-01-01');
  await app.press(app.t('actions.save'));
  await capture('permit/form-errors');
});
