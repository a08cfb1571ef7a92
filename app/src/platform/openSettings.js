import { Linking } from 'react-native';

export const settingsHint = (permission) =>
  `Open Settings, allow ${permission} for Sales Audit, then come back.`;
export const openSettings = () => Linking.openSettings();
