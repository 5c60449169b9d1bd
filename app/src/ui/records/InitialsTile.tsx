import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { getInitials } from '../format';
import { DISPLAY_FONT } from '../theme';
import { getReadableTextColor } from './contrast';

interface InitialsTileProps {
  name: string;
  color: string;
  size: number;
  borderRadius: number;
  /** Drawn over the initials. */
  children?: ReactNode;
}

/** Decorative: it always stands beside the full name. */
export function InitialsTile({
  name,
  color,
  size,
  borderRadius,
  children,
}: InitialsTileProps): ReactNode {
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: color }]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initials, { fontSize: size * 0.42, color: getReadableTextColor(color) }]}
      >
        {getInitials(name)}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  initials: { fontFamily: DISPLAY_FONT },
});
