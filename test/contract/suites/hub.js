import { createHub } from '../../../src/api/hub';
import { signInClient } from '../../support/apiClients';
import { waitUntil } from '../../support/waitUntil';

export function describeHub(context) {
  const { issueDocument } = context;

  describe('hub', () => {
    let hub;
    let notifications;
    let reconnectionCount;

    beforeEach(async () => {
      notifications = [];
      reconnectionCount = 0;
      hub = createHub({
        ...context.compliance,
        onDocumentChanged: notification => notifications.push(notification),
        onReconnected: () => reconnectionCount++,
        onClosed() {},
      });
      await hub.connect();
    });

    afterEach(() => hub.disconnect());

    test('pushes the number and the review to the author only', async () => {
      await issueDocument(context.control);
      const { id: documentId, number } = await issueDocument(
        context.compliance,
        {
          type: 'compliance',
        },
      );

      await context.supervisor.post(`/compliance/${documentId}/review`, {
        outcome: 'accepted',
      });
      await waitUntil(() => notifications.length >= 2);

      expect(notifications).toEqual([
        { documentId, number, state: 'submitted' },
        { documentId, number, state: 'reviewed' },
      ]);
    });

    test('closes when its session ends', async () => {
      const client = await signInClient(context.backend, 'control');
      const onClosed = jest.fn();
      await createHub({
        ...client,
        onDocumentChanged() {},
        onReconnected() {},
        onClosed,
      }).connect();

      await client.request({ method: 'DELETE', path: '/auth/session' });
      await waitUntil(() => onClosed.mock.calls.length > 0);

      expect(onClosed).toHaveBeenCalledTimes(1);
    });

    test('reconnects after the server restarts, and pushes again', async () => {
      await context.backend.restart(async () => {});
      await waitUntil(() => reconnectionCount > 0);

      const { id } = await issueDocument(context.compliance, {
        type: 'compliance',
      });
      await waitUntil(() => notifications.length > 0);

      expect(notifications).toMatchObject([{ documentId: id }]);
    });
  });
}
