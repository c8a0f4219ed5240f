import { useWindowDimensions } from 'react-native';

import { FIXED_LAYOUT_FONT_SCALE } from '../theme/tokens';

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > FIXED_LAYOUT_FONT_SCALE;
}
