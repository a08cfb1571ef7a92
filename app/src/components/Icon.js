import { memo } from 'react';
import { sizes } from '../constants/tokens';
import { Glyph } from '../platform/fonts';
import { inkOf } from './Text';

export const Icon = memo(function Icon({ name, size = sizes.icon, tone = 'muted', color, style }) {
  return <Glyph name={name} size={size} color={color ?? inkOf(tone)} style={style} aria-hidden />;
});
