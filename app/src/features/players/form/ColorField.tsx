import { PLAYER_COLORS } from '@tracker/core/model';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../../ui/controls/Touchable';
import { Field } from '../../../ui/fields/Field';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout/Row';
import { getReadableTextColor } from '../../../ui/records/contrast';
import { MIN_TOUCH_SIZE } from '../../../ui/theme';

interface ColorFieldProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorField({ value, onChange }: ColorFieldProps): ReactNode {
  return (
    <Field label="Colour">
      <Row isWrapping gap="md" role="radiogroup" aria-label="Colour">
        {Object.entries(PLAYER_COLORS).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.swatch, { backgroundColor: color }]}
          >
            {color === value && <Icon name="check" size={24} color={getReadableTextColor(color)} />}
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
