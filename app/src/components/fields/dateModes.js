import moment from 'moment';

export const MODES = {
  date: { stored: 'YYYY-MM-DD', shown: 'D MMM YYYY', icon: 'event', display: 'inline' },
  time: { stored: 'HH:mm', shown: 'h:mm a', icon: 'schedule', display: 'spinner' },
};

export const inWords = (mode, value) => value && moment(value, MODES[mode].stored).format(MODES[mode].shown);
