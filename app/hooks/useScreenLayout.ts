import { useWindowDimensions } from 'react-native';

export interface ScreenLayout {
  fontScale: number;
  /** The window height divided by fontScale. */
  scaledHeight: number;
  /** True if the text is too large for side-by-side layouts, which then stack. */
  isLargeText: boolean;
  /** True if a bottom panel has space for the timeline alone. */
  isShort: boolean;
}

/** Side-by-side layouts fit this width at a font scale of 1. */
const MIN_LAYOUT_WIDTH = 320;
const MIN_FULL_PANEL_HEIGHT = 500;

export function useScreenLayout(): ScreenLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    fontScale,
    scaledHeight: height / fontScale,
    isLargeText: width / fontScale < MIN_LAYOUT_WIDTH,
    isShort: height / fontScale < MIN_FULL_PANEL_HEIGHT,
  };
}
