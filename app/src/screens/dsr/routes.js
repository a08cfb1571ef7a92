import { ReadingAccuracyScreen } from './admin/ReadingAccuracyScreen';
import { WordingsScreen } from './admin/WordingsScreen';
import { DsrCaptureScreen } from './capture/DsrCaptureScreen';
import { DsrDetailScreen } from './DsrDetailScreen';
import { DsrGridScreen } from './overview/DsrGridScreen';
import { DsrListScreen } from './overview/DsrListScreen';

export const routes = [
  {
    name: 'DsrList',
    title: 'DSRs',
    path: 'dsrs',
    component: DsrListScreen,
    drawer: { icon: 'description', order: 10 },
  },
  { name: 'DsrGrid', title: 'DSRs by day', path: 'dsrs/days', component: DsrGridScreen },
  {
    name: 'DsrCapture',
    title: 'Capture DSR',
    path: 'dsrs/capture',
    component: DsrCaptureScreen,
    can: 'record',
  },
  { name: 'DsrDetail', title: 'DSR', path: 'dsrs/:id', component: DsrDetailScreen },
  {
    name: 'ReadingAccuracy',
    title: 'Reading accuracy',
    path: 'reading-accuracy',
    component: ReadingAccuracyScreen,
    can: 'manage',
    drawer: { icon: 'document-scanner', order: 68 },
  },
  {
    name: 'DsrWordings',
    title: 'DSR wordings',
    path: 'dsr-wordings',
    component: WordingsScreen,
    can: 'manage',
    drawer: { icon: 'spellcheck', order: 78 },
  },
];
