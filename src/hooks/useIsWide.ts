import { useWindowDimensions } from 'react-native';
import { sizes } from '~/src/styles/theme';

export const useIsWide = (): boolean => useWindowDimensions().width >= sizes.wide;
