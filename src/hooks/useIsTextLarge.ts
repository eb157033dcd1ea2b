import { useWindowDimensions } from 'react-native';

/** In points at a font scale of 1. */
const MIN_ROW_WIDTH = 270;

/** True when the font scale leaves no room for text beside other content, so that rows stack. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
