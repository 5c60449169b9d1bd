import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { darkTheme, lightTheme } from './theme';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: IconName; size: number; color?: string }): ReactNode => (
    <Icon name={name} size={size} color={color} />
  ),
};

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const isMotionReduced = useReducedMotion();
  return (
    <PaperProvider
      theme={isMotionReduced ? { ...theme, animation: { scale: 0 } } : theme}
      settings={PAPER_SETTINGS}
    >
      {children}
    </PaperProvider>
  );
}
