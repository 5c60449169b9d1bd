import {
  appendScoreCharacter,
  getCellText,
  type ScoreCell,
  setCellText,
} from '@tracker/core/playForm';
import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Touchable } from '../../../../ui/controls/Touchable';
import { formatNumber } from '../../../../ui/format';
import { Icon } from '../../../../ui/Icon';
import { Text } from '../../../../ui/Text';
import { type ColorName, MIN_TOUCH_SIZE, radius, spacing, useAppTheme } from '../../../../ui/theme';
import { usePlayFormContext, useScoreFocusContext } from '../state/contexts';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const DECIMAL_SEPARATOR = formatNumber(0.5).includes(',') ? ',' : '.';
/** Like the system keyboard's, the keys keep their size at large text, leaving room for the form. */
const MAX_FONT_SCALE = 1.5;

export const KeypadKeys = memo(function KeypadKeys({ cell }: { cell: ScoreCell }): ReactNode {
  const { updateValues } = usePlayFormContext();
  const { focusNextCell } = useScoreFocusContext();

  function editText(getNextText: (text: string) => string): void {
    updateValues((values) => setCellText(values, cell, getNextText(getCellText(values, cell))));
  }

  function typeCharacter(character: string): void {
    editText((text) => appendScoreCharacter(text, character));
  }

  return (
    <View style={styles.row}>
      <View style={styles.digitColumns}>
        {DIGIT_ROWS.map((digits) => (
          <View key={digits[0]} style={styles.row}>
            {digits.map((digit) => (
              <Key key={digit} label={digit} onPress={() => typeCharacter(digit)} />
            ))}
          </View>
        ))}
        <View style={styles.row}>
          <Key label="Decimal point" onPress={() => typeCharacter(DECIMAL_SEPARATOR)}>
            {DECIMAL_SEPARATOR}
          </Key>
          <Key label="0" onPress={() => typeCharacter('0')} />
          <Key label="Delete last character" onPress={() => editText((text) => text.slice(0, -1))}>
            <Icon name="delete" size={24} />
          </Key>
        </View>
      </View>
      <View style={styles.operatorColumn}>
        <Key
          label="Plus"
          color="surfaceVariant"
          style={styles.operator}
          onPress={() => typeCharacter('+')}
        >
          +
        </Key>
        <Key
          label="Minus"
          color="surfaceVariant"
          style={styles.operator}
          onPress={() => typeCharacter('-')}
        >
          −
        </Key>
        <Key label="Next" color="primaryContainer" onPress={focusNextCell} />
      </View>
    </View>
  );
});

interface KeyProps {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
  /** Text or an icon; defaults to `label`. */
  children?: ReactNode;
}

function Key({ label, onPress, color = 'surface', style, children = label }: KeyProps): ReactNode {
  const { colors } = useAppTheme();
  const keyColors = { backgroundColor: colors[color], borderColor: colors.outlineVariant };
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.key, keyColors, style]}>
      {typeof children === 'string' ? (
        <Text variant="titleLarge" maxFontSizeMultiplier={MAX_FONT_SCALE} selectable={false}>
          {children}
        </Text>
      ) : (
        children
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  digitColumns: { flex: 3, gap: spacing.xs },
  operatorColumn: { flex: 1, gap: spacing.xs },
  key: {
    flexGrow: 1,
    flexBasis: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
  operator: { flexGrow: 0 },
});
