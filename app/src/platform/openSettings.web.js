import { showToast } from '../utils/showToast';

export const settingsHint = (permission) =>
  `Select the icon beside the address bar, allow ${permission} for this site, then try again.`;

/** A page cannot open the browser's settings, so this says where they are. */
export const openSettings = async () =>
  showToast('Select the icon beside the address bar, then Site settings.', 'info');
