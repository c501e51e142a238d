import { useWindowDimensions } from 'react-native';
import { sizes } from './theme';

export const useIsWide = (): boolean => useWindowDimensions().width >= sizes.wide;
