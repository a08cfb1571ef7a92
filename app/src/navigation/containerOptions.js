import { DefaultTheme } from '@react-navigation/native';
import { palette } from '../constants/tokens';
import { dotted } from '../utils';

export const containerOptions = {
  theme: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, primary: palette.brand, background: palette.page, text: palette.text },
  },
  documentTitle: { formatter: (options) => dotted(options?.title, 'Sales Audit') },
};
