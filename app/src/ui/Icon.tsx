import type { ReactNode } from 'react';
import { View } from 'react-native';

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
  const Glyph = ICONS[name];
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    >
      <Glyph size={size} color={color ?? colors.onSurfaceVariant} />
    </View>
  );
}
