import { Dimensions, useWindowDimensions } from 'react-native';

import { useIsWide } from '../ui/useIsWide';

/** Material's medium size class: the narrowest window with a rail, and a tablet's shortest side. */
const MEDIUM_BREAKPOINT = 600;

/** `bar`: tabs at the bottom. `rail`: tabs at the side. `split`: a rail, a list and its detail. */
export function useNavigationLayout(): 'bar' | 'rail' | 'split' {
  const { width } = useWindowDimensions();
  const isWide = useIsWide();
  if (width < MEDIUM_BREAKPOINT) return 'bar';

  // The screen's size, because a keyboard can change the window's height.
  const screen = Dimensions.get('screen');
  const isTablet = Math.min(screen.width, screen.height) >= MEDIUM_BREAKPOINT;
  return isWide && isTablet ? 'split' : 'rail';
}
