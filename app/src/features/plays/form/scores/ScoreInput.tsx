import { getCellFieldName, type ScoreCell, setCellText } from '@tracker/core/playForm';
import { memo, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';

import { hideSystemKeyboard } from '../../../../platform/keyboard';
import { MIN_TOUCH_SIZE, radius, spacing, useAppTheme } from '../../../../ui/theme';
import { usePlayFormContext, useScoreFocusContext } from '../state/contexts';

/** The approximate width of a digit in the large font. Longer text than fits takes the small one. */
const DIGIT_WIDTH = 11;

interface ScoreInputProps extends ScoreCell {
  /** The accessible name. */
  label: string;
  text: string;
  /** At the default text size. */
  width: number;
}

/** A text input that opens the score keypad instead of the system keyboard. */
export const ScoreInput = memo(function ScoreInput({
  label,
  text,
  width,
  ...cell
}: ScoreInputProps): ReactNode {
  const { colors, fonts } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const { errors, updateValues, scrollIntoView } = usePlayFormContext();
  const { activeCell, setActiveCell, focusNextCell } = useScoreFocusContext();
  const inputRef = useRef<TextInput>(null);
  const fieldName = getCellFieldName(cell);
  const isActive = activeCell !== null && getCellFieldName(activeCell) === fieldName;
  const isInvalid = errors[fieldName] !== undefined;
  const scoreFont = text.length * DIGIT_WIDTH > width ? fonts.bodySmall : fonts.bodyLarge;

  // Also runs when `text` changes, because pressing a keypad key can take the focus.
  useEffect(() => {
    const input = inputRef.current;
    if (!input) return;
    if (isActive) {
      input.focus();
      hideSystemKeyboard();
      scrollIntoView(input);
    } else if (input.isFocused()) {
      input.blur();
    }
  }, [isActive, text, scrollIntoView]);

  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      aria-invalid={isInvalid}
      value={text}
      placeholder={cell.rowIndex === null ? 'Score' : undefined}
      placeholderTextColor={colors.onSurfaceVariant}
      inputMode="none"
      autoComplete="off"
      autoCorrect={false}
      submitBehavior="submit"
      onChangeText={(nextText) => updateValues((values) => setCellText(values, cell, nextText))}
      onFocus={isActive ? undefined : () => setActiveCell(cell)}
      onSubmitEditing={focusNextCell}
      style={[
        styles.input,
        {
          width: width * fontScale,
          fontFamily: scoreFont.fontFamily,
          fontSize: text === '' ? fonts.bodyMedium.fontSize : scoreFont.fontSize,
          color: colors.onSurface,
          backgroundColor: colors.surface,
          borderColor: colors.outline,
        },
        text !== '' && styles.filled,
        isActive && [styles.active, { borderColor: colors.primary }],
        isInvalid && { borderColor: colors.error, backgroundColor: colors.errorContainer },
      ]}
    />
  );
});

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
    paddingVertical: 0,
    borderWidth: 1,
    borderRadius: radius.control,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
  filled: { fontWeight: '700' },
  // The border marks the focus, so the platform's own outline would double it.
  active: { borderWidth: 2, outlineStyle: 'solid', outlineWidth: 0 },
});
