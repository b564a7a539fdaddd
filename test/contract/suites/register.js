import { createId } from '../../../src/domain/id';
import { createSiteInput } from '../../fixtures/records';
import { expectProblem, expectSchema } from '../assertions';

export function describeRegister(context) {
  const { issueDocument, getProperty } = context;

  describe('register', () => {
    test('a property has the members of its schema', () => {
      expectSchema('Property', context.property);
    });

    test("assigned=me lists only the caller's properties", async () => {
      const { parcelRef, address, revision } = context.property;
      await context.supervisor.put(`/properties/${context.property.id}`, {
        parcelRef,
        address,
        revision,
        assignedOfficerIds: [context.compliance.officerId],
      });

      expect(
        (await context.compliance.get('/properties', { assigned: 'me' })).items,
      ).toMatchObject([{ id: context.property.id }]);
    });

    test('a stale update gets 409', async () => {
      const update = {
        parcelRef: context.property.parcelRef,
        revision: context.property.revision,
      };
      await context.supervisor.put(`/properties/${context.property.id}`, {
        ...update,
        address: 'First',
      });

      await expectProblem(
        context.supervisor.put(`/properties/${context.property.id}`, {
          ...update,
          address: 'Second',
        }),
        409,
        'stale_revision',
      );
    });

    test('a permit arrives inside its property, which counts as newer', async () => {
      const permit = await context.supervisor.post('/permits', {
        id: createId(),
        propertyId: context.property.id,
        permitNo: createId(),
        status: 'pending',
      });

      const actual = await getProperty();

      expect(actual.permits).toEqual([permit]);
      expect(
        (
          await context.control.get('/permits', {
            propertyId: context.property.id,
          })
        ).items,
      ).toEqual([permit]);
      expect(actual.revision + actual.historyRevision).toBeGreaterThan(
        context.property.revision + context.property.historyRevision,
      );
    });

    test("a merged site's documents are in the target's history", async () => {
      const target = context.property;
      context.property = await context.control.post(
        '/sites',
        createSiteInput({
          id: createId(),
          occurredAt: new Date().toISOString(),
        }),
      );
      const document = await issueDocument(context.control);

      await context.supervisor.post(
        `/properties/${context.property.id}/merge`,
        {
          mergedIntoId: target.id,
        },
      );

      expect(
        (await context.control.get(`/properties/${target.id}/history`))
          .documents,
      ).toMatchObject([{ id: document.id }]);
    });

    test('saving the settings makes a new revision', async () => {
      const settings = await context.control.get('/settings');

      const actual = await context.supervisor.put('/settings', {
        ...settings,
        name: createId(),
      });

      expectSchema('Settings', actual);
      expect(actual.revision).toBe(settings.revision + 1);
    });

    test('a route has the members of its schema', async () => {
      expectSchema(
        'Route',
        await context.control.get('/route', {
          from: '43.3,5.37',
          to: '43.302,5.372',
        }),
      );
    });

    test('an address suggestion has the members of its schema', async () => {
      const { items } = await context.control.get('/geocode', {
        q: '18 Acacia',
      });

      expectSchema('AddressSuggestion', items[0]);
    });
  });
}
