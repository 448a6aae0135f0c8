import { useColorScheme } from 'react-native';
import { DARK, LIGHT, type Palette } from '@/constants/theme';

/** For the few places that take a colour as a prop and not as a class. */
export const usePalette = (): Palette => (useColorScheme() === 'dark' ? DARK : LIGHT);
