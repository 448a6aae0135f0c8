import { useWindowDimensions } from 'react-native';

/** On the smallest phones, and in landscape, bars have to leave room for the content. */
export function useIsCramped(): boolean {
  const { width, height } = useWindowDimensions();
  return width < 360 || height < 600;
}
