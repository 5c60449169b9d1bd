import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { useAppTheme } from './theme';

/** A meeple in a 100 × 100 box. */
export const MEEPLE_PATH =
  'M50 4c10 0 16 8 16 17 0 3-1 6-2 8 13 4 31 11 31 19 0 7-12 8-22 8 5 11 16 24 16 35 0 3-2 5-5 5H66c-5 0-9-18-16-18S39 96 34 96H16c-3 0-5-2-5-5 0-11 11-24 16-35-10 0-22-1-22-8 0-8 18-15 31-19-1-2-2-5-2-8 0-9 6-17 16-17z';

/** The illustration of empty states: three meeples on a table. */
export function Meeples(): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={176} height={96} viewBox="0 0 220 120">
        <Ellipse cx={110} cy={100} rx={106} ry={18} fill={colors.surfaceVariant} />
        <Path d={MEEPLE_PATH} transform="translate(14 40) scale(.62)" fill={colors.tertiary} />
        <Path d={MEEPLE_PATH} transform="translate(144 40) scale(.62)" fill={colors.outline} />
        <Path d={MEEPLE_PATH} transform="translate(62 14) scale(.96)" fill={colors.primary} />
      </Svg>
    </View>
  );
}
