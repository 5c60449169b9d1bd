import { createContext, type ReactNode, use } from 'react';

/** What a `Screen` needs to know of the navigator around it. */
export interface ScreenFrame {
  onBack?: () => void;
  /** The tab bar, when there is one, takes the bottom inset. */
  hasTabBarBelow: boolean;
  isListPane: boolean;
}

export const ScreenFrameContext = createContext<ScreenFrame>({
  hasTabBarBelow: false,
  isListPane: false,
});

/** Separate from the frame, which every list row reads, because it changes with each navigation. */
export const ScreenBannerContext = createContext<ReactNode>(null);

/** The URL names the `current` screen. The other pane of a tablet is `visible`. */
export type ScreenStatus = 'current' | 'visible' | 'covered';

export const ScreenStatusContext = createContext<ScreenStatus>('current');

/** The app-wide message under a screen's header. */
export function ScreenBanner(): ReactNode {
  return use(ScreenBannerContext);
}
