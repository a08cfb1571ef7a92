import { ViolationDetailScreen } from './ViolationDetailScreen';
import { ViolationFormScreen } from './ViolationFormScreen';
import { ViolationListScreen } from './ViolationListScreen';

export const routes = [
  {
    name: 'ViolationList',
    title: 'Violations',
    path: 'violations',
    component: ViolationListScreen,
    drawer: { icon: 'gavel', order: 50 },
  },
  {
    name: 'ViolationForm',
    title: 'Raise violation',
    path: 'violations/new',
    component: ViolationFormScreen,
    can: 'record',
  },
  { name: 'ViolationDetail', title: 'Violation', path: 'violations/:id', component: ViolationDetailScreen },
];
