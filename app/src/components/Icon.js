import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { sizes } from '../constants/tokens';
import { inkOf } from './Text';

export function Icon({ name, size = sizes.icon, tone = 'muted', color, style }) {
  return <MaterialIcons name={name} size={size} color={color ?? inkOf(tone)} style={style} aria-hidden />;
}
