import { useWindowDimensions } from 'react-native';
import { widths } from '../constants/tokens';

export const useWide = () => useWindowDimensions().width >= widths.wide;
