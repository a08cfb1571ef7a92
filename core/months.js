/** Months are `YYYY-MM`. */
import moment from 'moment';

export const monthOf = (day) => day.slice(0, 7);
export const addMonths = (month, count) => moment.utc(month).add(count, 'months').format('YYYY-MM');
export const firstDayOf = (month) => `${month}-01`;
export const lastDayOf = (month) => moment.utc(month).endOf('month').format('YYYY-MM-DD');
export const formatMonth = (month) => moment.utc(month).format('MMMM YYYY');
