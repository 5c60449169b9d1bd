import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createIconPath } from './iconPath';
import { type IconName, ICONS } from './icons';
import { useAppTheme } from './theme';

interface IconProps {
  name: IconName;
  /** Only for an icon that says something that no text or control beside it does. */
  label?: string;
  size?: number;
  color?: string;
}

export function Icon({ name, label, size = 20, color }: IconProps): ReactNode {
  const { colors } = useAppTheme();
  const glyph = (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={styles.glyph}>
      <Path
        d={createIconPath(ICONS[name])}
        fill="none"
        stroke={color ?? colors.onSurfaceVariant}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
  if (!label) return glyph;
  return (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  );
}

const styles = StyleSheet.create({ glyph: { flexShrink: 0 } });
