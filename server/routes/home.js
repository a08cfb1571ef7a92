import { homeQuery } from '#core/schemas/observations.js';
import { showHome } from '../controllers/home.js';
import { route } from './route.js';

export default [
  route(
    'GET /home',
    { summary: 'Count what is open at each outlet', may: 'read', query: homeQuery },
    showHome,
  ),
];
