import { ObservationDetailScreen } from './ObservationDetailScreen';
import { ObservationFormScreen } from './ObservationFormScreen';
import { ObservationListScreen } from './ObservationListScreen';
import { ObservationSummaryScreen } from './ObservationSummaryScreen';

export const routes = [
  {
    name: 'ObservationList',
    title: 'Observations',
    path: 'observations',
    component: ObservationListScreen,
    drawer: { icon: 'flag', order: 20 },
  },
  {
    name: 'ObservationSummary',
    title: 'Observation summary',
    path: 'observations/summary',
    component: ObservationSummaryScreen,
    can: 'report',
  },
  {
    name: 'ObservationForm',
    title: 'Raise observation',
    path: 'observations/new',
    component: ObservationFormScreen,
    can: 'record',
  },
  {
    name: 'ObservationDetail',
    title: 'Observation',
    path: 'observations/:id',
    component: ObservationDetailScreen,
  },
];
