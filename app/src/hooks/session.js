import { can } from '#core/access.js';
import { useSelector } from 'react-redux';

export const useUser = () => useSelector((state) => state.session.user);
export const useCan = (action) => can(useUser(), action);
export const useOnline = () => useSelector((state) => state.connection.online);
