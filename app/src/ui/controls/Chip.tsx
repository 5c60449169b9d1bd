import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import type { IconName } from '../icons';
import { MIN_TOUCH_SIZE, radius, spacing, useAppTheme } from '../theme';
import { Touchable } from './Touchable';

/** At the default text size. */
const MAX_CHIP_WIDTH = 280;
/** Paper's chip cannot wrap, so a longer label scales less in order to fit across a phone. */
const MAX_FULLY_SCALED_LENGTH = 18;
const MAX_LONG_LABEL_SCALE = 1.4;

interface ChipProps {
  label: string;
  onPress: () => unknown;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  /** Shown while there is no icon and no check mark. */
  avatar?: ReactElement;
  accessibilityLabel?: string;
}

/** Paper's chip is 32 points tall and exposes no checked state, so a wrapper takes the press. */
export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  avatar,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const selectedColors = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.target, { maxWidth: MAX_CHIP_WIDTH * fontScale }]}
    >
      <View aria-hidden style={styles.decoration}>
        <PaperChip
          mode="outlined"
          compact
          // By default it is an animated 0, for which Paper builds a shadow's interpolations.
          elevation={0}
          maxFontSizeMultiplier={
            label.length > MAX_FULLY_SCALED_LENGTH ? MAX_LONG_LABEL_SCALE : undefined
          }
          accessibilityRole="none"
          icon={icon ?? (isSelected ? 'check' : undefined)}
          avatar={avatar}
          textStyle={{ color: isSelected ? colors.onPrimaryContainer : colors.onSurface }}
          style={[
            styles.chip,
            isSelected ? selectedColors : { borderColor: colors.outlineVariant },
          ]}
        >
          {label}
        </PaperChip>
      </View>
    </Touchable>
  );
}

interface ChipRowProps extends Pick<ViewProps, 'children' | 'role' | 'aria-label'> {
  /** One line that scrolls sideways under the screen's margins, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipRow({ isScrollable = false, ...props }: ChipRowProps): ReactNode {
  if (!isScrollable) return <View style={[styles.row, styles.wrapping]} {...props} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View style={[styles.row, styles.scrolling]} {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    paddingVertical: spacing.xs,
    justifyContent: 'center',
  },
  decoration: { pointerEvents: 'none' },
  chip: { borderRadius: radius.control },
  row: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrolling: { paddingHorizontal: spacing.lg },
});
