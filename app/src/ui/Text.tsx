import { createContext, type ReactNode, use } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { type AppTheme, type ColorName, darkTheme, lightTheme, useAppTheme } from './theme';

/** As in the system's own text styles, headlines scale less than body text: up to this size. */
const MAX_SCALED_FONT_SIZE = 36;

/** The system's font scale. With `useWindowDimensions`, every text would render on each resize. */
export const FontScaleContext = createContext(1);

export interface TextProps extends NativeTextProps {
  variant?: Exclude<`${keyof AppTheme['fonts']}`, 'default'>;
  color?: ColorName;
  /** Marks the text as a heading of this level. */
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  variant = 'bodyMedium',
  color = 'onSurface',
  headingLevel,
  numberOfLines,
  style,
  ...props
}: TextProps): ReactNode {
  const { fonts, dark } = useAppTheme();
  const fontScale = use(FontScaleContext);
  const colorStyles = dark ? darkColorStyles : lightColorStyles;
  return (
    <NativeText
      role={headingLevel ? 'heading' : undefined}
      aria-level={headingLevel}
      // Unlike View, React Native's Text does not translate `aria-live` for Android.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / fonts[variant].fontSize)}
      numberOfLines={scaleLineLimit(numberOfLines, fontScale)}
      style={[fontStyles[variant], colorStyles[color], style]}
      {...props}
    />
  );
}

/** Gives wrapping text more lines at a large font scale, so that no more of it is truncated. */
function scaleLineLimit(numberOfLines: number | undefined, fontScale: number): number | undefined {
  if (numberOfLines === undefined || numberOfLines === 1) return numberOfLines;
  return Math.ceil(numberOfLines * fontScale);
}

function createColorStyles({
  colors: { elevation, ...colors },
}: AppTheme): Record<string, TextStyle> {
  const entries = Object.entries(colors).map(([name, color]) => [name, { color }] as const);
  return StyleSheet.create(Object.fromEntries(entries));
}

// Text is the most frequent element, and a browser compiles an inline style again for each one.
const fontStyles = StyleSheet.create({ ...lightTheme.fonts });
const lightColorStyles = createColorStyles(lightTheme);
const darkColorStyles = createColorStyles(darkTheme);
