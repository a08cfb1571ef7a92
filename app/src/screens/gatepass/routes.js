import { GatePassDetailScreen } from './GatePassDetailScreen';
import { GatePassListScreen } from './GatePassListScreen';
import { GatePassUploadScreen } from './GatePassUploadScreen';

export const routes = [
  {
    name: 'GatePassList',
    title: 'Gate passes',
    path: 'gate-passes',
    component: GatePassListScreen,
    drawer: { icon: 'receipt-long', order: 40 },
  },
  {
    name: 'GatePassUpload',
    title: 'Add gate pass',
    path: 'gate-passes/new',
    component: GatePassUploadScreen,
    can: 'record',
  },
  { name: 'GatePassDetail', title: 'Gate pass', path: 'gate-passes/:id', component: GatePassDetailScreen },
];
