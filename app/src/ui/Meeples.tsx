import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { MEEPLE_PATH } from './meeplePath';
import { useAppTheme } from './theme';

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
