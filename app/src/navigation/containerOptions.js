import { DefaultTheme } from '@react-navigation/native';
import { palette } from '../constants/tokens';

export const containerOptions = {
  theme: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, primary: palette.brand, background: palette.page, text: palette.text },
  },
  documentTitle: { formatter: (options) => [options?.title, 'Sales Audit'].filter(Boolean).join(' · ') },
};
