import Svg, { Path } from 'react-native-svg';
import logo from '../constants/logo.json';
import { palette } from '../constants/tokens';

/** A checked report sheet. */
export function Logo({ size, onBrand }) {
  const [paper, ink] = onBrand ? [palette.onDark, palette.brand] : [palette.brand, palette.onDark];
  return (
    <Svg width={size} height={size} viewBox={logo.viewBox} aria-hidden>
      <Path d={logo.sheet} fill={paper} />
      <Path
        d={logo.marks}
        fill="none"
        stroke={ink}
        strokeWidth={logo.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
