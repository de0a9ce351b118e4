import { useWindowDimensions } from 'react-native';

/** Window widths at the default text size. Larger system text narrows a window in proportion. */
export const BREAKPOINTS = { narrow: 300, veryNarrow: 250 } as const;

/** Whether the window, at the system text size, is narrower than `breakpoint`. */
export function useIsNarrow(breakpoint: number = BREAKPOINTS.narrow): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < breakpoint;
}
