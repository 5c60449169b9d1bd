import { createContext, type ReactNode } from 'react';

/** What a `Screen` needs to know of the navigator around it. */
export interface ScreenFrame {
  onBack?: () => void;
  /** The tab bar, when there is one, takes the bottom inset. */
  hasTabBarBelow: boolean;
  isListPane: boolean;
  /** An app-wide message, shown under the header. */
  banner?: ReactNode;
}

export const ScreenFrameContext = createContext<ScreenFrame>({
  hasTabBarBelow: false,
  isListPane: false,
});
