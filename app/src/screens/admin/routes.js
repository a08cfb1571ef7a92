import { OutletListScreen } from './OutletListScreen';
import { NewUserScreen, UserDetailScreen } from './UserForm';
import { UserListScreen } from './UserListScreen';

export const routes = [
  {
    name: 'OutletList',
    title: 'Outlets',
    path: 'outlets',
    component: OutletListScreen,
    drawer: { icon: 'storefront', order: 80 },
  },
  {
    name: 'UserList',
    title: 'Users',
    path: 'users',
    component: UserListScreen,
    drawer: { icon: 'group', order: 81 },
  },
  { name: 'NewUser', title: 'Add user', path: 'users/new', component: NewUserScreen },
  { name: 'UserDetail', title: 'User', path: 'users/:id', component: UserDetailScreen },
].map((route) => ({ ...route, can: 'manage' }));
