import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { Icon } from '../Icon';
import { MIN_TOUCH_SIZE, radius, spacing, useAppTheme } from '../theme';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  const { colors, fonts } = useAppTheme();
  return (
    <View style={styles.container}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        enterKeyHint="search"
        style={[
          styles.input,
          value !== '' && styles.besideClearButton,
          {
            fontFamily: fonts.bodyLarge.fontFamily,
            fontSize: fonts.bodyLarge.fontSize,
            color: colors.onSurface,
            backgroundColor: colors.surface,
            borderColor: colors.outlineVariant,
          },
        ]}
      />
      <View style={styles.icon}>
        <Icon name="search" />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton icon="x" label="Clear search" onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: MIN_TOUCH_SIZE,
    paddingRight: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  besideClearButton: { paddingRight: MIN_TOUCH_SIZE },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
