import { readFeed } from '../../support/apiClients';

export function describeChangeFeed(context) {
  const { issueDocument, recordEvent, getProperty } = context;

  describe('change feed', () => {
    test('a first download has the settings, the profile and the register', async () => {
      const feed = await readFeed(context.control);

      expect(feed.list('settings')).toContainEqual(
        await context.control.get('/settings'),
      );
      expect(feed.list('profile')).toMatchObject([
        { id: context.control.officerId },
      ]);
      expect(feed.list('property')).toContainEqual(context.property);
    });

    test("a later download has what changed, without other officers' documents", async () => {
      const { cursor } = await readFeed(context.control);
      const ownDocument = await issueDocument(context.control);
      await issueDocument(context.sworn);

      const feed = await readFeed(context.control, cursor);

      expect(feed.list('document')).toMatchObject([{ id: ownDocument.id }]);
      expect(feed.list('property')).toEqual([await getProperty()]);
    });

    test('a returned signature request reaches its author with the comment', async () => {
      const request = await issueDocument(context.control, {
        type: 'signatureRequest',
      });
      const { cursor } = await readFeed(context.control);

      await recordEvent(context.sworn, '/signature-returns', {
        signatureRequestId: request.id,
        note: 'Add the height.',
      });

      const feed = await readFeed(context.control, cursor);
      expect(feed.list('signatureRequest')).toMatchObject([
        { status: 'returned', returnComment: 'Add the height.' },
      ]);
    });
  });
}
