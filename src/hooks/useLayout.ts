import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '../theme';

export function useLayout(): { isWide: boolean; isLandscape: boolean; width: number; height: number } {
  const { width, height } = useWindowDimensions();
  // A large phone on its side is as wide as a tablet, without the height for a tablet's layout.
  return { isWide: width >= WIDE_FROM && height >= 500, isLandscape: width > height, width, height };
}
