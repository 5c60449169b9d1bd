import { useWindowDimensions } from 'react-native';

/** The portrait width of the smallest iPad. */
const WIDE_BREAKPOINT = 744;

/** Whether the window has room for two columns beside the navigation rail. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_BREAKPOINT;
}
