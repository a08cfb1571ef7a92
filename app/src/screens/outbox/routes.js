import { OutboxScreen } from './OutboxScreen';

export const routes = [
  {
    name: 'Outbox',
    title: 'Outbox',
    path: 'outbox',
    component: OutboxScreen,
    can: 'record',
    drawer: { icon: 'outbox', order: 95 },
  },
];
