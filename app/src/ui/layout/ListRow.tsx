import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import type { IconName } from '../icons';
import { Text } from '../Text';
import { type ColorName, spacing, useAppTheme } from '../theme';

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Must not be a control if the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  isSelected?: boolean;
  /** If defined, the row is a checkbox. */
  isChecked?: boolean;
  isDestructive?: boolean;
  backgroundColor?: ColorName;
  /** Replaces the row's text for screen readers. */
  accessibilityLabel?: string;
  /** Further lines under the description. */
  children?: ReactNode;
}

export function ListRow({
  title,
  description,
  icon,
  leading,
  trailing,
  onPress,
  isChecked,
  isSelected = isChecked,
  isDestructive = false,
  backgroundColor = isSelected ? 'primaryContainer' : undefined,
  accessibilityLabel,
  children,
}: ListRowProps): ReactNode {
  const { colors } = useAppTheme();
  const style = [
    listRowStyles.row,
    backgroundColor && { backgroundColor: colors[backgroundColor] },
  ];
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={isDestructive ? colors.error : colors.primary} />}
      {leading}
      <View style={listRowStyles.text}>
        <Text variant="titleMedium" color={isDestructive ? 'error' : 'onSurface'} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(description) && <Text color="onSurfaceVariant">{description}</Text>}
        {children}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View
        accessible={accessibilityLabel !== undefined}
        role="group"
        aria-label={accessibilityLabel}
        style={style}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

export const listRowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
