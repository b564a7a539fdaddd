import { addDays } from '../../../src/domain/deadline';
import { expectSchema } from '../assertions';

export function describeEvents(context) {
  const { issueDocument, recordEvent, getDocument, getProperty } = context;

  describe('events', () => {
    test('a print raises the state and the revision of its summons', async () => {
      const summons = await issueDocument(context.control);

      expectSchema(
        'CaseEvent',
        await recordEvent(context.control, '/document-events', {
          documentId: summons.id,
          type: 'printed',
        }),
      );

      const actual = await getDocument(summons);
      expect(actual.state).toBe('printed');
      expect(actual.revision).toBeGreaterThan(summons.revision);
    });

    test('an extension moves the current deadline only', async () => {
      const summons = await issueDocument(context.control);
      const dueOn = addDays(summons.dueOn, 10);

      await recordEvent(context.sworn, '/follow-ups', {
        documentId: summons.id,
        type: 'extended',
        dueOn,
        note: 'Permit applied for.',
      });

      expect(await getDocument(summons)).toMatchObject({
        dueOn: summons.dueOn,
        currentDueOn: dueOn,
      });
    });

    test("a visit that syncs late does not overwrite a newer one's progress", async () => {
      await recordEvent(context.control, '/visits', { progressPct: 70 });

      await recordEvent(context.sworn, '/visits', {
        progressPct: 40,
        occurredAt: '2026-01-01T00:00:00Z',
      });

      expect((await getProperty()).progressPct).toBe(70);
    });

    test("a delivery attempt is in the history, whose revision is the property's", async () => {
      const summons = await issueDocument(context.control);
      const event = await recordEvent(context.control, '/delivery-attempts', {
        documentId: summons.id,
        method: 'refused',
      });

      const history = await context.control.get(
        `/properties/${context.property.id}/history`,
      );

      expectSchema('CaseHistory', history);
      expect(history).toMatchObject({
        events: [event],
        historyRevision: (await getProperty()).historyRevision,
      });
    });
  });
}
