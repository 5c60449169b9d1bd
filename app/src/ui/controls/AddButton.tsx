import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';

import { useIsSnackbarVisible } from '../overlays/Snackbar';
import { radius, spacing, useAppTheme } from '../theme';

/** The space that a list leaves under its last row, so that the button never covers it. */
export const ADD_BUTTON_CLEARANCE = 88;

interface AddButtonProps {
  label: string;
  onPress: () => void;
}

/** The floating "+" of a list screen. */
export function AddButton({ label, onPress }: AddButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const bottom = useIsSnackbarVisible() ? ADD_BUTTON_CLEARANCE : spacing.lg;
  return (
    <FAB
      icon="plus"
      animated={false}
      color={colors.onPrimary}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[styles.button, { bottom, backgroundColor: colors.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.lg, borderRadius: radius.card },
});
