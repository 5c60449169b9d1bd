import type { ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { FontScaleContext } from './Text';
import { darkTheme, lightTheme } from './theme';
import { useIsMotionReduced } from './useIsMotionReduced';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: IconName; size: number; color?: string }): ReactNode => (
    <Icon name={name} size={size} color={color} />
  ),
};

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const isMotionReduced = useIsMotionReduced();
  const { fontScale } = useWindowDimensions();
  return (
    <FontScaleContext value={fontScale}>
      <PaperProvider
        theme={isMotionReduced ? { ...theme, animation: { scale: 0 } } : theme}
        settings={PAPER_SETTINGS}
      >
        {children}
      </PaperProvider>
    </FontScaleContext>
  );
}
