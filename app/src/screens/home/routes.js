import { commonApi } from '../../store/serverApi';
import { TodayScreen } from './TodayScreen';

export const routes = [
  { name: 'Home', title: 'Home', path: '', component: TodayScreen, drawer: { icon: 'home', order: 0 } },
];

export const offlineData = [commonApi.endpoints.allOutlets];
