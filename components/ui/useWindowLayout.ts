import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/typography';

interface WindowLayout {
  width: number;
  height: number;
  /** The scale that text really has. The system setting can exceed `MAX_FONT_SCALE`. */
  fontScale: number;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return { width, height, fontScale: Math.min(fontScale, MAX_FONT_SCALE) };
}
