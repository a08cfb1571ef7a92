import { familyOf } from '../platform/fonts';

export const palette = {
  brand: '#DC2626',
  brandPressed: '#B91C1C',
  brandTint: '#FEE2E2',
  brandText: '#B91C1C',
  charcoal: '#374151',
  night: '#1F2937',
  page: '#F3F4F6',
  card: '#FFFFFF',
  pressed: '#E5E7EB',
  border: '#E5E7EB',
  pillBorder: '#D1D5DB',
  inputBorder: '#8B93A1',
  text: '#111827',
  // A shade darker than the usual #6B7280, which misses 4.5:1 on the grey page.
  muted: '#636A78',
  onDark: '#FFFFFF',
  green: '#10B981',
  amber: '#F59E0B',
  blue: '#3B82F6',
  black: '#000000',
  scrim: 'rgba(17, 24, 39, 0.6)',
  onBrandWash: 'rgba(255, 255, 255, 0.3)',
  transparent: 'transparent',
};

/** `text` on `tint` always has a contrast of 4.5 or more; `solid` is for edges, dots and charts. */
export const tones = {
  neutral: { text: '#374151', tint: '#E5E7EB', solid: palette.charcoal, icon: 'info-outline' },
  info: { text: '#1E40AF', tint: '#DBEAFE', solid: palette.blue, icon: 'info-outline' },
  success: { text: '#065F46', tint: '#D1FAE5', solid: palette.green, icon: 'check-circle' },
  warning: { text: '#92400E', tint: '#FEF3C7', solid: palette.amber, icon: 'warning-amber' },
  danger: { text: '#991B1B', tint: palette.brandTint, solid: palette.brand, icon: 'error-outline' },
};

export const space = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32, xxl: 48 };
export const radius = { xs: 4, sm: 8, md: 12, lg: 16, round: 999 };
export const sizes = {
  touch: 44,
  input: 52,
  header: 56,
  icon: 20,
  iconSmall: 16,
  iconLarge: 24,
  thumbnail: 72,
};
export const widths = { wide: 900, drawer: 340, sidebar: 264, dialog: 480, form: 720, list: 880, page: 1200 };
export const chartSizes = { donut: { radius: 64, innerRadius: 44 }, height: 170, axis: 56, label: 28 };
export const fonts = {
  regular: familyOf('Inter_400Regular'),
  medium: familyOf('Inter_600SemiBold'),
  bold: familyOf('Inter_700Bold'),
};

export const typography = {
  figure: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  display: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  tag: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
};

export const shadows = {
  card: { boxShadow: '0 1px 2px rgba(17, 24, 39, 0.06)' },
  raised: { boxShadow: '0 4px 14px rgba(17, 24, 39, 0.25)' },
};

/** The pressed look of whatever has a fill of its own. */
export const dimmed = { opacity: 0.65 };
