import { OutboxScreen } from '../../screens/outbox/OutboxScreen';

export const outboxRoutes = [{ name: 'Outbox', component: OutboxScreen }];
