import { createApiClient } from '../../../src/api/client';
import { SIGNATURE_URL } from '../../fixtures/records';
import { signInClient } from '../../support/apiClients';
import { expectProblem, expectSchema } from '../assertions';

export function describeSessions(context) {
  describe('sessions', () => {
    test.each([
      ['control', ['issueSummons', 'writeReport']],
      [
        'sworn',
        [
          'amendSummons',
          'issueStoppage',
          'issueSummons',
          'signReport',
          'writeReport',
        ],
      ],
      ['compliance', ['submitCompliance', 'writeReport']],
      ['supervisor', ['amendSummons', 'supervise']],
    ])(
      'the profile of the %s role has its permissions',
      async (role, expected) => {
        const profile = await {
          control: context.control,
          sworn: context.sworn,
          compliance: context.compliance,
          supervisor: context.supervisor,
        }[role].get('/me');

        expectSchema('Profile', profile);
        expect(profile.permissions.sort()).toEqual(expected);
      },
    );

    test('an account with no officer profile is told so', async () => {
      await expect(
        signInClient(context.backend, 'noProfile'),
      ).rejects.toMatchObject({
        code: 'no_officer_profile',
      });
    });

    test('a request without a token gets 401', async () => {
      const client = createApiClient({ services: context.control.services });

      await expectProblem(
        client.request({ method: 'GET', path: '/me' }),
        401,
        'unauthenticated',
      );
    });

    test('a token gets 401 after sign-out', async () => {
      const client = await signInClient(context.backend, 'control');

      await client.request({ method: 'DELETE', path: '/auth/session' });

      await expectProblem(client.get('/me'), 401, 'unauthenticated');
    });

    test('a saved signature is in the profile', async () => {
      await context.sworn.put('/me/signature', { signatureUrl: SIGNATURE_URL });

      expect((await context.sworn.get('/me')).signatureUrl).toBe(SIGNATURE_URL);
    });
  });
}
