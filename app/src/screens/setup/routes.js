import { ImportScreen } from './ImportScreen';
import { APPROVERS, PRICES, SCHEMES } from './lists';
import { NextMonthScreen } from './NextMonthScreen';
import { RowFormScreen } from './RowFormScreen';
import { RowListScreen } from './RowListScreen';
import { ThresholdsScreen } from './ThresholdsScreen';

function routesOf(list, order) {
  const { name, noun, title, icon, screens } = list;
  const route = (Screen, options) => ({
    ...options,
    component: function ScreenOfList(props) {
      return <Screen list={list} {...props} />;
    },
  });
  return [
    route(RowListScreen, { name: screens.list, title, path: name, drawer: { icon, order } }),
    route(RowFormScreen, { name: screens.form, title: `Add ${noun}`, path: `${name}/new` }),
    screens.import &&
      route(ImportScreen, { name: screens.import, title: `Import ${name}`, path: `${name}/import` }),
  ].filter(Boolean);
}

export const routes = [
  ...routesOf(SCHEMES, 70),
  { name: 'NextMonth', title: 'Start next month', path: 'schemes/next-month', component: NextMonthScreen },
  ...routesOf(APPROVERS, 71),
  ...routesOf(PRICES, 72),
  {
    name: 'Thresholds',
    title: 'Thresholds',
    path: 'thresholds',
    component: ThresholdsScreen,
    drawer: { icon: 'tune', order: 73 },
  },
].map((route) => ({ ...route, can: 'manage' }));
