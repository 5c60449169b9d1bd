import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type AppTheme, type ColorName, useAppTheme } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: `${keyof AppTheme['fonts']}`;
  color?: ColorName;
  /** Marks the text as a heading of this level. */
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  variant = 'bodyMedium',
  color = 'onSurface',
  headingLevel,
  style,
  ...props
}: TextProps): ReactNode {
  const { fonts, colors } = useAppTheme();
  return (
    <NativeText
      role={headingLevel ? 'heading' : undefined}
      aria-level={headingLevel}
      style={[fonts[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
