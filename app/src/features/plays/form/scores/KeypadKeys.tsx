import {
  appendScoreCharacter,
  getCellText,
  type ScoreCell,
  setCellText,
} from '@tracker/core/playForm';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable } from '../../../../ui/controls/Touchable';
import { formatNumber } from '../../../../ui/format';
import { Icon } from '../../../../ui/Icon';
import { Text } from '../../../../ui/Text';
import { type ColorName, MIN_TOUCH_SIZE, radius, spacing, useAppTheme } from '../../../../ui/theme';
import { usePlayFormContext, useScoreFocusContext } from '../state/contexts';

const PORTRAIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['decimal', '0', 'delete'],
];
const LANDSCAPE_ROWS = [
  ['1', '2', '3', '4', '5', 'delete'],
  ['6', '7', '8', '9', '0', 'decimal'],
];
/** In a shorter window, four rows of keys would leave no room for the form. */
const MIN_PORTRAIT_HEIGHT = 480;
const DECIMAL_SEPARATOR = formatNumber(0.5).includes(',') ? ',' : '.';
/** Like the system keyboard's, the keys keep their size at large text, leaving room for the form. */
const MAX_FONT_SCALE = 1.5;

export const KeypadKeys = memo(function KeypadKeys({ cell }: { cell: ScoreCell }): ReactNode {
  const { updateValues } = usePlayFormContext();
  const { focusNextCell } = useScoreFocusContext();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height && height < MIN_PORTRAIT_HEIGHT;

  function editText(getNextText: (text: string) => string): void {
    updateValues((values) => setCellText(values, cell, getNextText(getCellText(values, cell))));
  }

  function typeCharacter(character: string): void {
    editText((text) => appendScoreCharacter(text, character));
  }

  function renderKey(name: string): ReactNode {
    switch (name) {
      case 'decimal':
        return (
          <Key key={name} label="Decimal point" onPress={() => typeCharacter(DECIMAL_SEPARATOR)}>
            {DECIMAL_SEPARATOR}
          </Key>
        );
      case 'delete':
        return (
          <Key
            key={name}
            label="Delete last character"
            onPress={() => editText((text) => text.slice(0, -1))}
          >
            <Icon name="delete" size={24} />
          </Key>
        );
      default:
        return <Key key={name} label={name} onPress={() => typeCharacter(name)} />;
    }
  }

  return (
    <View style={styles.row}>
      <View style={styles.digitColumns}>
        {(isLandscape ? LANDSCAPE_ROWS : PORTRAIT_ROWS).map((keyNames) => (
          <View key={keyNames[0]} style={styles.row}>
            {keyNames.map(renderKey)}
          </View>
        ))}
      </View>
      <View style={styles.operatorColumn}>
        <View style={isLandscape ? styles.row : styles.column}>
          <Key label="Plus" color="surfaceVariant" onPress={() => typeCharacter('+')}>
            +
          </Key>
          <Key label="Minus" color="surfaceVariant" onPress={() => typeCharacter('-')}>
            −
          </Key>
        </View>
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
  /** Text or an icon; defaults to `label`. */
  children?: ReactNode;
}

function Key({ label, onPress, color = 'surface', children = label }: KeyProps): ReactNode {
  const { colors } = useAppTheme();
  const keyColors = { backgroundColor: colors[color], borderColor: colors.outlineVariant };
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.key, keyColors]}>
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
  column: { gap: spacing.xs },
  digitColumns: { flex: 3, gap: spacing.xs },
  operatorColumn: { flex: 1, gap: spacing.xs },
  key: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
