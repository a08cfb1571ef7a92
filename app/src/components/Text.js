import { memo } from 'react';
import { Text as NativeText } from 'react-native';
import { palette, tones, typography } from '../constants/tokens';

const HEADINGS = ['display', 'title', 'heading'];

/** A tone's text colour, or a palette colour such as `muted`. */
export const inkOf = (tone) => (tone === 'brand' ? palette.brandText : (tones[tone]?.text ?? palette[tone]));

export const Text = memo(function Text({ variant = 'body', tone = 'text', align, style, ...rest }) {
  return (
    <NativeText
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      aria-level={HEADINGS.includes(variant) ? 2 : undefined}
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: inkOf(tone), textAlign: align, flexShrink: 1 }, style]}
      {...rest}
    />
  );
});
